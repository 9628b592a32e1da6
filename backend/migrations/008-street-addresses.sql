-- Public data that the operator loads, shared by every company.
CREATE TABLE street_addresses (
	-- The number and street, abbreviated: "128 w 26 st". Byte order lets the index find a prefix.
	key text COLLATE "C" NOT NULL,
	-- The ZIP code, or else the town and a rough position: what tells two "100 main st" apart.
	area text COLLATE "C" NOT NULL,
	street text NOT NULL,
	town text,
	state text,
	zip text,
	lat double precision NOT NULL CHECK (lat BETWEEN -90 AND 90),
	lon double precision NOT NULL CHECK (lon BETWEEN -180 AND 180),
	PRIMARY KEY (key, area)
);
CREATE INDEX ON street_addresses (key, lat, lon);
