import { canShowTiles } from "../components/map/MapCanvas";
import { useServerConfig } from "./useServerConfig";

const TILES = "https://api.mapbox.com/styles/v1/mapbox/streets-v12/tiles/256/{z}/{x}/{y}";

/** The address pattern of the map's tiles, once the server has given a token. */
export function useTileUrl() {
	const token = useServerConfig().mapboxToken;
	return token && canShowTiles() ? `${TILES}?access_token=${encodeURIComponent(token)}` : undefined;
}
