import { Component } from "react";
import { StyleSheet, View } from "react-native";
import { useColors } from "../context/ThemeContext";
import { EmptyState } from "./EmptyState";

const Apology = ({ onRetry }) => (
	<View style={[styles.page, { backgroundColor: useColors().page }]}>
		<EmptyState
			icon="alert-circle-outline"
			tone="red"
			title="This screen ran into a problem"
			message="Everything that was recorded is safe."
			action={{ label: "Retry", icon: "refresh", onPress: onRetry }}
		/>
	</View>
);

/** Offers a way back from a screen that threw, in place of a blank page. */
export class CrashGuard extends Component {
	state = { crashed: false };

	static getDerivedStateFromError = () => ({ crashed: true });

	render() {
		return this.state.crashed ? (
			<Apology onRetry={() => this.setState({ crashed: false })} />
		) : (
			this.props.children
		);
	}
}

const styles = StyleSheet.create({ page: { flex: 1, justifyContent: "center", padding: 16 } });
