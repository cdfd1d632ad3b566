export * from './calendarDates.js';
export * from './timeZones.js';
