export const ROLES = ["driver", "dispatcher"];
export const LOAD_STATUSES = ["assigned", "active", "completed", "cancelled"];
export const STOP_TYPES = ["pickup", "delivery"];
export const EVENT_SOURCES = ["gps", "manual"];
export const DOCUMENT_TYPES = ["BOL", "POD"];
export const INCREMENTS = [1, 15, 30, 60];
export const START_BASES = ["arrival", "appointmentOrArrival", "checkIn"];
export const ROUNDINGS = ["up", "nearest", "down"];

export const RADIUS_M = { min: 100, max: 2000, default: 300 };

// bcrypt reads no more than 72 bytes.
export const PASSWORD_LENGTH = { min: 8, max: 72 };

export const MAX = {
	referenceLength: 40,
	nameLength: 120,
	addressLength: 300,
	noteLength: 1000,
	termMinutes: 600,
	longTermMinutes: 100_000,
	cents: 100_000_000,
	tiers: 10,
	stopsPerLoad: 50,
	offSiteWaitsPerStop: 10,
	documentsPerLoad: 20,
	photoBytes: 8 * 1024 * 1024,
	photoSidePx: 2000,
	photoPixels: 50_000_000,
	// A progressive JPEG is decoded whole, at up to 10 bytes per pixel, and a baseline one line by line.
	progressivePhotoPixels: 16_000_000,
	bodyBytes: 100 * 1024,
	pageSize: 200,
};

/** What a company's first load offers. The rate is asked for. */
export const STARTING_POLICY = { freeMinutes: 120, incrementMinutes: 15, startBasis: "appointmentOrArrival" };
