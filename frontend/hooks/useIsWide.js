import { useWindowDimensions } from "react-native";

const DESK_WIDTH = 960;

/** Whether there is room for a side bar and tables. */
export const useIsWide = () => useWindowDimensions().width >= DESK_WIDTH;
