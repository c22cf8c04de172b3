const { name, slug, version, icon } = require("../app.config");

module.exports = {
  name,
  slug,
  version,
  platforms: ["web"],
  web: { favicon: `../${icon}` },
};
