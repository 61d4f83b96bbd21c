<!doctype html>
<html lang="en">
	<head>
		<meta charset="utf-8" />
		<meta
			name="viewport"
			content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
		/>
		<meta name="color-scheme" content="dark light" />
		<title>Workshop Tracker</title>
		<link rel="icon" href="./assets/icon.svg?inline" />
		<link rel="apple-touch-icon" href="/icon-192.png" />
		<style>
			html,
			body,
			#root {
				height: 100%;
				margin: 0;
			}
			body {
				overflow: hidden;
			}
			#root {
				display: flex;
			}
			* {
				scrollbar-width: thin;
			}
		</style>
	</head>
	<body>
		<noscript>Workshop Tracker needs JavaScript.</noscript>
		<div id="root"></div>
		<script type="module" src="./index.web.js"></script>
	</body>
</html>
