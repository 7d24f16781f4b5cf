module.exports = require('@upcurl/mobile/app.config');
