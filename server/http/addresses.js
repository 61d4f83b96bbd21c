import os from "node:os";
import ipaddr from "ipaddr.js";
import { isOnThisComputer } from "../../rules/addresses.js";

const PRIVATE_NAME = /^[^.]+$|\.(local|localhost|lan|home|internal|home\.arpa)$/;
// What container and VPN software adds, which a phone on the Wi-Fi cannot reach.
const VIRTUAL_INTERFACE = /^(docker|br-|veth|virbr|vmnet|vboxnet|tun|utun|tailscale|wg)/i;

export const originOf = (host, port) => `http://${host.includes(":") ? `[${host}]` : host}:${port}`;

export const listensEverywhere = (host) => ["0.0.0.0", "::"].includes(host);

/** Whether somebody outside the shop's network could open an address that starts with `origin`. */
export function isPublicOrigin(origin) {
	if (!URL.canParse(origin)) return false;

	const host = new URL(origin).hostname.replace(/^\[|\]$/g, "");
	return ipaddr.isValid(host)
		? ipaddr.process(host).range() === "unicast"
		: !PRIVATE_NAME.test(host);
}

/**
 * Where other devices reach this server, or null where none can. It is worked out at each call, as
 * a laptop's address changes with its network.
 */
export function outsideOrigin({ PUBLIC_URL, HOST }, port, interfaces = os.networkInterfaces) {
	if (PUBLIC_URL) return PUBLIC_URL;

	const host = listensEverywhere(HOST) ? networkAddress(interfaces()) : HOST;
	return host && !isOnThisComputer(originOf(host, port)) ? originOf(host, port) : null;
}

function networkAddress(interfaces) {
	const addresses = Object.entries(interfaces)
		.filter(([name]) => !VIRTUAL_INTERFACE.test(name))
		.flatMap(([, each]) => each)
		.filter(({ family, internal }) => family === "IPv4" && !internal)
		.map(({ address }) => address);

	const rangeOf = (address) => ipaddr.parse(address).range();
	return (
		addresses.find((address) => rangeOf(address) === "private") ??
		addresses.find((address) => rangeOf(address) !== "linkLocal")
	);
}

/** What links start with: the address that `request` came to, unless only this machine has it. */
export function linkOrigin(request, settings) {
	const reached = `${request.protocol}://${request.host}`;
	if (!settings.PUBLIC_URL && !isOnThisComputer(reached)) return reached;
	return outsideOrigin(settings, request.socket.localPort) ?? reached;
}
