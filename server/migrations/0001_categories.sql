-- Products, offers and repairs each get their own row for every topic.
INSERT INTO "categories" ("kind", "topic", "position", "names")
SELECT kind, topic, position, jsonb_build_object('en', en, 'fr', fr, 'de', de, 'nl', nl)
FROM unnest(ARRAY['product', 'offer', 'repair']) AS kind, (VALUES
  (1, 'phones', 'Phones', 'Téléphones', 'Handys', 'Telefoons'),
  (2, 'computers', 'Computers', 'Ordinateurs', 'Computer', 'Computers'),
  (3, 'tablets', 'Tablets', 'Tablettes', 'Tablets', 'Tablets'),
  (4, 'audio', 'Audio', 'Audio', 'Audio', 'Audio'),
  (5, 'cameras', 'Cameras', 'Photo', 'Kameras', 'Camera’s'),
  (6, 'gaming', 'Gaming', 'Jeux vidéo', 'Gaming', 'Gaming'),
  (7, 'watches', 'Watches', 'Montres', 'Uhren', 'Horloges'),
  (8, 'home', 'Household', 'Maison', 'Haushalt', 'Huishouden'),
  (9, 'bikes', 'Bikes', 'Vélos', 'Fahrräder', 'Fietsen'),
  (10, 'other', 'Other', 'Autres', 'Sonstiges', 'Overig')
) AS topics (position, topic, en, fr, de, nl);
