export { AppError } from '../api/AppError.js';
