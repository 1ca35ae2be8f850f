-- Up Migration
-- A configuration that was never shared lasts only as long as its wishlist item.
-- Nothing records which existing ones have a link in circulation, so all of them are kept.
ALTER TABLE configurations ADD is_shared boolean NOT NULL DEFAULT true;
CREATE INDEX configurations_unshared ON configurations (user_id) WHERE NOT is_shared;
