export { closeDuePolls } from './closeDuePolls.js';
export { closePoll } from './closePoll.js';
export { handlePollWrite } from './handlePollWrite.js';
export { handleVoteWrite } from './handleVoteWrite.js';
