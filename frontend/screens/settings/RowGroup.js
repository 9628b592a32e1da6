import { Children, Fragment } from "react";
import { Card } from "../../components/Card";
import { Divider } from "../../components/Layout";

/** A card of rows with a line between each two. */
export const RowGroup = ({ title, children }) => (
	<Card title={title}>
		{Children.toArray(children).map((row, index) => (
			<Fragment key={row.key}>
				{index > 0 && <Divider />}
				{row}
			</Fragment>
		))}
	</Card>
);
