/* React Native's defaults. :where() weighs nothing, so that any style of a component wins. */
:where(.view) {
	position: relative;
	z-index: 0;
	display: flex;
	flex-direction: column;
	flex-shrink: 0;
	align-content: flex-start;
	align-items: stretch;
	box-sizing: border-box;
	min-width: 0;
	min-height: 0;
	margin: 0;
	padding: 0;
	border: 0 solid;
	background: none;
	text-align: start;
}

:where(.text) {
	box-sizing: border-box;
	font-family: -apple-system, BlinkMacSystemFont, "Segoe UI", Roboto, Helvetica, Arial, sans-serif;
	white-space: pre-wrap;
	overflow-wrap: break-word;
}

:where(.one-line) {
	max-width: 100%;
	overflow: hidden;
	text-overflow: ellipsis;
	white-space: nowrap;
}

:where(.few-lines) {
	display: -webkit-box;
	-webkit-box-orient: vertical;
	max-width: 100%;
	overflow: clip;
}

.touchable {
	cursor: pointer;
	touch-action: manipulation;
	-webkit-tap-highlight-color: transparent;
}

@media (hover: hover) {
	.touchable:hover {
		opacity: 0.92;
	}
}

.touchable:active {
	opacity: 0.6;
}

.touchable:disabled {
	cursor: default;
	opacity: 0.4;
}
