"""Keys of the PostgreSQL advisory locks that coordinate API processes."""

# Held by a connection for the length of one Overpass query.
OVERPASS_LOCK = 1

# Exclusive while a refresh moves submissions between station ids; shared while one is written.
STATION_IDS_LOCK = 2

# Paired with the hash of a device id, so that the writes of one device run one at a time.
DEVICE_LOCK_CLASS = 3
