// Jest does not compile CSS, so global.css resolves to this module.
module.exports = {};
