-- Up Migration
-- A product with options and reviews exceeds the default of 2 KB, and compressing it takes a fifth of each write.
ALTER TABLE products SET (toast_tuple_target = 4080);
