import assert from "node:assert/strict";
import { test } from "node:test";
import { inviteToken, isNamed, labelLink, labelToken, serverOrigin } from "../links.js";

const LABEL = "Ab3_Ab3-Ab3_Ab3-Ab3_Ab";
const INVITE = "Zy9_Zy9-Zy9_Zy9-Zy9_Zy9-Zy9_Zy9-";

test("a label is read whatever address it was printed with", () => {
	assert.equal(labelLink("https://shop.example", LABEL), `https://shop.example/app/q/${LABEL}`);
	for (const text of [
		LABEL,
		`http://old.example:3000/app/q/${LABEL}`,
		` https://shop.example/app/q/${LABEL}/?from=mail\n`,
	])
		assert.equal(labelToken(text), LABEL, text);
});

test("other codes are no label", () => {
	for (const text of [
		"",
		"4006381333931",
		INVITE,
		`https://shop.example/app/q/${LABEL}x`,
		`https://shop.example/${LABEL}`,
	])
		assert.equal(labelToken(text), null, text);
});

test("an invite is found among words, but not cut short", () => {
	assert.equal(inviteToken(INVITE), INVITE);
	assert.equal(inviteToken(`Join us: https://shop.example/app/invite/${INVITE}. See you!`), INVITE);
	assert.equal(inviteToken(`https://shop.example/app/invite/${INVITE.slice(1)}`), null);
	assert.equal(inviteToken(`https://shop.example/app/q/${LABEL}`), null);
});

test("a server's address is HTTP on the shop's network and HTTPS elsewhere", () => {
	for (const [text, origin] of [
		["192.168.1.20:3000", "http://192.168.1.20:3000"],
		["office-pc:3000", "http://office-pc:3000"],
		["shop.local", "http://shop.local"],
		[" Orders.Example.com/app/boards ", "https://orders.example.com"],
		["http://orders.example.com:8080/", "http://orders.example.com:8080"],
		["", null],
		["http://", null],
		["my server", null],
		["an@example.com", null],
		["ftp://shop.example", null],
	])
		assert.equal(serverOrigin(text), origin, text);
});

test("#12 is an order's number, 0012 a job number, and 12 either", () => {
	const cards = [
		{ number: 12, reference: "WO-7" },
		{ number: 3, reference: "12" },
		{ number: 4, reference: "0012" },
	];
	const named = (text) => cards.filter((card) => isNamed(card, text)).map(({ number }) => number);

	assert.deepEqual(["#12", " 12 ", "0012", "wo-7", "７"].map(named), [
		[12],
		[12, 3],
		[4],
		[12],
		[],
	]);
});
