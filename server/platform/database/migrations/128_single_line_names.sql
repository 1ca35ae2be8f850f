-- Up Migration
-- Emails greet the customer by name, so a stored line break would put that customer's own paragraph in them.
UPDATE users SET name = regexp_replace(name, pattern, ' ', 'g'), company = regexp_replace(company, pattern, ' ', 'g')
FROM (VALUES ('[\n\v\f\r\u0085\u2028\u2029]+')) AS line_breaks (pattern)
WHERE concat(name, company) ~ pattern;
