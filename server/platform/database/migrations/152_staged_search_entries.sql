-- Up Migration
-- A bulk import inserts its search rows on other connections, with a stage_id that is committed here first. Its own
-- transaction deletes that id, so the rows appear with its products. The id of an import that failed is never deleted.
CREATE TABLE hidden_search_stages (id integer GENERATED ALWAYS AS IDENTITY);

ALTER TABLE search_entries RENAME TO staged_search_entries;
ALTER TABLE search_descriptions RENAME TO staged_search_descriptions;
ALTER TABLE search_codes RENAME TO staged_search_codes;

-- With statistics that show one stage_id, the planner would expect the views to be empty.
ALTER TABLE staged_search_entries ADD stage_id integer NOT NULL DEFAULT 0, ALTER stage_id SET STATISTICS 0,
  DROP CONSTRAINT search_entries_pkey, ADD PRIMARY KEY (product_id, stage_id);
ALTER TABLE staged_search_descriptions ADD stage_id integer NOT NULL DEFAULT 0, ALTER stage_id SET STATISTICS 0,
  DROP CONSTRAINT search_descriptions_pkey, ADD PRIMARY KEY (product_id, stage_id);
ALTER TABLE staged_search_codes ADD stage_id integer NOT NULL DEFAULT 0, ALTER stage_id SET STATISTICS 0;

CREATE VIEW search_entries AS
SELECT * FROM staged_search_entries WHERE stage_id <> ALL(ARRAY(TABLE hidden_search_stages));
CREATE VIEW search_descriptions AS
SELECT * FROM staged_search_descriptions WHERE stage_id <> ALL(ARRAY(TABLE hidden_search_stages));
CREATE VIEW search_codes AS
SELECT * FROM staged_search_codes WHERE stage_id <> ALL(ARRAY(TABLE hidden_search_stages));
