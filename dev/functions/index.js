// CommonJS, which can export the object of functions as it is.
module.exports = require('../server/createDevBackend.js').createDevBackend().functions;
