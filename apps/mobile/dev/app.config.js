const { expo } = require('../app.json');

module.exports = { ...expo, name: `${expo.name} (dev)` };
