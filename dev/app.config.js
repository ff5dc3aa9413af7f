const getReleaseConfig = require("../app.config");

process.env.TACKBOARD_SUPPORT_EMAIL ??= "support@example.com";
process.env.TACKBOARD_PRIVACY_POLICY_URL ??= "https://example.com/privacy";
process.env.TACKBOARD_TERMS_URL ??= "https://example.com/terms";
process.env.TACKBOARD_ACCOUNT_DELETION_URL ??= "https://example.com/delete-account";

module.exports = (context) => ({
  ...getReleaseConfig(context),
  platforms: ["ios", "android", "web"],
  web: { output: "single" },
});
