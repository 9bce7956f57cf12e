const mobileConfig = require('../../mobile/metro.config');

// A debug build requests `index` from Metro's project root, which selects this directory's entry file.
module.exports = { ...mobileConfig, projectRoot: __dirname };
