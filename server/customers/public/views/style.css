:root {
	--page: #f8fafc;
	--card: #fff;
	--text: #0f172a;
	--muted: #475569;
	--line: #cbd5e1;
	--brand: #0369a1;
	--on-brand: #fff;
	--fault: #b91c1c;
}
@media screen and (prefers-color-scheme: dark) {
	:root {
		--page: #0c0f17;
		--card: #151923;
		--text: #f8fafc;
		--muted: #94a3b8;
		--line: #334155;
		--brand: #0ea5e9;
		--on-brand: #0c0f17;
		--fault: #f87171;
	}
}

* {
	box-sizing: border-box;
	margin: 0;
}
body {
	max-width: 40rem;
	margin: auto;
	padding: 0 1rem 2rem;
	background: var(--page);
	color: var(--text);
	font:
		1.0625rem/1.45 system-ui,
		sans-serif;
	overflow-wrap: anywhere;
}
a {
	color: var(--brand);
}
small {
	color: var(--muted);
	font-size: 0.875rem;
	font-weight: 400;
}
h1 {
	font-size: 1.125rem;
	font-weight: 600;
}
h2 {
	font-size: 1.125rem;
}

header {
	display: flex;
	flex-wrap: wrap;
	align-items: center;
	justify-content: space-between;
	column-gap: 1rem;
	padding: 0.75rem 0;
	border-bottom: 3px solid var(--brand);
}
header strong {
	font-size: 1.375rem;
}
header a {
	padding: 0.625rem 0;
	font-weight: 600;
}

main,
section,
form,
.lead {
	display: grid;
	grid-template-columns: minmax(0, 1fr);
	gap: 0.625rem;
}
main {
	gap: 1rem;
	padding-top: 1.25rem;
}
section {
	padding: 1rem;
	border: 1px solid var(--line);
	border-radius: 12px;
	background: var(--card);
	break-inside: avoid;
}
.lead {
	gap: 0.25rem;
}
.standing {
	font-size: 1.625rem;
	font-weight: 700;
	line-height: 1.2;
}
.typed {
	white-space: pre-wrap;
}
.fault {
	color: var(--fault);
}
.answer {
	padding-top: 0.625rem;
	border-top: 1px solid var(--line);
	font-weight: 700;
}
.question:has(form) {
	border: 2px solid var(--brand);
}

ol,
ul {
	padding: 0;
	list-style: none;
}
ol li {
	position: relative;
	padding: 0 0 1rem 2.25rem;
}
ol li:last-child {
	padding-bottom: 0;
}
ol li::before {
	content: "";
	position: absolute;
	left: 0;
	box-sizing: border-box;
	width: 1.5rem;
	height: 1.5rem;
	border: 2px solid var(--muted);
	border-radius: 50%;
	font-size: 0.875rem;
	line-height: 1.25rem;
	text-align: center;
}
ol li:not(:last-child)::after {
	content: "";
	position: absolute;
	top: 1.5rem;
	bottom: 0;
	left: calc(0.75rem - 1px);
	border-left: 2px solid var(--line);
}
ol li.done::before {
	content: "✓";
	border-color: var(--brand);
	background: var(--brand);
	color: var(--on-brand);
	print-color-adjust: exact;
}
ol li.done::after {
	border-color: var(--brand);
}
ol li.current {
	font-weight: 700;
}
ol li.current::before {
	border: 7px solid var(--brand);
}
ol li.passed::before {
	border-style: dashed;
}
ul a {
	display: block;
	padding: 0.625rem 0;
}
img {
	display: block;
	max-width: 100%;
	margin-bottom: 0.25rem;
	border: 1px solid var(--line);
	border-radius: 8px;
}

fieldset {
	display: grid;
	gap: 0.5rem;
	padding: 0;
	border: 0;
}
legend {
	padding: 0 0 0.375rem;
}
legend,
label {
	font-weight: 600;
}
label small {
	display: block;
}
fieldset label,
#name,
textarea,
button {
	width: 100%;
	min-height: 3rem;
	padding: 0.625rem 0.75rem;
	border: 1px solid var(--muted);
	border-radius: 8px;
	background: none;
	color: inherit;
	font: inherit;
}
fieldset label {
	display: flex;
	align-items: center;
	gap: 0.625rem;
}
fieldset input {
	width: 1.25rem;
	height: 1.25rem;
	accent-color: var(--brand);
}
button {
	min-height: 3.5rem;
	border: 0;
	background: var(--brand);
	color: var(--on-brand);
	font-weight: 700;
}

@media print {
	:root {
		color-scheme: light;
	}
	body {
		background: none;
	}
	form {
		display: none;
	}
}
