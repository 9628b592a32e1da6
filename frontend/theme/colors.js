/** `fills` holds the background for text of each tone, with a contrast of at least 4.5. */
const createPalette = ({ tones, fills, surfaces }) => ({
	...surfaces,
	...tones,
	button: "#1A6BFF",
	onButton: "#FFFFFF",
	tint: tone => ({ backgroundColor: fills[tone], borderColor: `${tones[tone]}40` }),
});

export const PALETTES = {
	light: createPalette({
		tones: {
			text: "#1B1916",
			muted: "#6D6359",
			blue: "#155BDB",
			green: "#0B7150",
			amber: "#8F5600",
			red: "#C0271D",
		},
		fills: { muted: "#F5F3F0", blue: "#EDF3FF", green: "#E9F5F0", amber: "#FCF4E4", red: "#FCEEED" },
		surfaces: {
			page: "#F0EDE7",
			card: "#FFFFFF",
			well: "#F7F4EF",
			line: "#E2DDD6",
			outline: "#968C80",
			backdrop: "#1B191680",
		},
	}),
	dark: createPalette({
		tones: {
			text: "#FFFFFF",
			muted: "#93A3BE",
			blue: "#6BAAFA",
			green: "#34D399",
			amber: "#F5A623",
			red: "#F87171",
		},
		fills: { muted: "#171F30", blue: "#142036", green: "#10242E", amber: "#202024", red: "#211C2B" },
		surfaces: {
			page: "#060B18",
			card: "#0D1424",
			well: "#131C30",
			line: "#FFFFFF17",
			outline: "#5B6A85",
			backdrop: "#000000B3",
		},
	}),
};
