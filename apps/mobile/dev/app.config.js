const { expo } = require('../app.json');

// Asset paths are relative to the project root, which is one level deeper here.
module.exports = {
  ...JSON.parse(JSON.stringify(expo).replaceAll('"./assets/', '"../assets/')),
  name: `${expo.name} (dev)`,
};
