import { StyleSheet, View } from "react-native";
import { useColors } from "../context/ThemeContext";
import { Banner } from "./Banner";
import { Card } from "./Card";
import { ErrorState } from "./EmptyState";
import { Row, Stack } from "./Layout";

export function Skeleton({ cards = 3 }) {
	const fill = { backgroundColor: useColors().line };
	return (
		<Stack role="progressbar" aria-label="Loading">
			{Array.from({ length: cards }, (_, index) => (
				<Card key={index}>
					<Row gap={12}>
						<View style={[styles.tile, fill]} />
						<Stack grow gap={8}>
							<View style={[styles.line, fill, { width: "60%" }]} />
							<View style={[styles.line, fill, { width: "35%" }]} />
						</Stack>
					</Row>
				</Card>
			))}
		</Stack>
	);
}

/** A query's skeleton, its error with Retry, or `children(data)`. Data that failed to refresh says so. */
export function Loaded({ query: { data, error, refetch }, cards, children }) {
	if (error && (data === undefined || error.isFinal)) return <ErrorState error={error} onRetry={refetch} />;
	if (data === undefined) return <Skeleton cards={cards} />;
	return (
		<>
			{error && (
				<Banner
					icon="cloud-offline-outline"
					message={`This may be out of date. ${error.message}`}
					action={{ label: "Retry", onPress: refetch }}
				/>
			)}
			{children(data)}
		</>
	);
}

const styles = StyleSheet.create({
	tile: { width: 42, height: 42, borderRadius: 13 },
	line: { height: 12, borderRadius: 6 },
});
