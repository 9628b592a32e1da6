const tinted = (tones, surfaces) => ({
	...surfaces,
	...tones,
	button: "#1A6BFF",
	onButton: "#FFFFFF",
	/** The fill and hairline behind text of one tone. The fill is faint enough to keep a contrast of 4.5. */
	tint: tone => ({ backgroundColor: `${tones[tone]}12`, borderColor: `${tones[tone]}40` }),
});

export const PALETTES = {
	light: tinted(
		{
			text: "#1B1916",
			muted: "#6D6359",
			blue: "#155BDB",
			green: "#0B7150",
			amber: "#8F5600",
			red: "#C0271D",
		},
		{
			page: "#F0EDE7",
			card: "#FFFFFF",
			well: "#F7F4EF",
			line: "#E2DDD6",
			outline: "#968C80",
			backdrop: "#1B191680",
		},
	),
	dark: tinted(
		{
			text: "#FFFFFF",
			muted: "#93A3BE",
			blue: "#6BAAFA",
			green: "#34D399",
			amber: "#F5A623",
			red: "#F87171",
		},
		{
			page: "#060B18",
			card: "#0D1424",
			well: "#131C30",
			line: "#FFFFFF17",
			outline: "#5B6A85",
			backdrop: "#000000B3",
		},
	),
};
