-- Up Migration
INSERT INTO shop_settings (section, value) VALUES ('leaseRates', '[]'), ('appVersions', '{}'), ('privacyPolicy', '[]');
UPDATE shop_settings SET value = value || '{"maxParcelOrderWeightKg": 90}' WHERE section = 'delivery';
