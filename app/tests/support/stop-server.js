const { once } = require("node:events");

module.exports = async function stopServer() {
	if (globalThis.server.kill()) await once(globalThis.server, "exit");
};
