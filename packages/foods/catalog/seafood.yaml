Salmon: {kind: item, commonness: 5, serving: 140, units: {fillet: 140}, aliases: [grilled salmon, baked salmon, salmon fillet, 연어], appearance: pink-orange flaky fillet with a seared top,
  usda: 'Fish, salmon, Atlantic, farmed, cooked, dry heat', contains: [fish], servedWith: [White rice, Asparagus, Broccoli]}
Smoked salmon: {kind: item, commonness: 3, serving: 56, units: {slice: 20}, aliases: [lox, gravlax], appearance: thin silky orange slices,
  usda: 'Fish, salmon, chinook, smoked', contains: [fish], servedWith: [Bagel, Cream cheese]}
Canned tuna: {kind: item, commonness: 4, serving: 85, units: {can: 120, cup: 154}, aliases: [tuna, tinned tuna, tuna in water, 참치], appearance: beige-pink fish flakes,
  usda: 'Fish, tuna, light, canned in water, without salt, drained solids', contains: [fish]}
Tuna in oil: {kind: item, commonness: 2, serving: 85, units: {can: 120}, appearance: null,
  usda: 'Fish, tuna, light, canned in oil, drained solids', contains: [fish]}
Tuna steak: {kind: item, commonness: 2, serving: 140, units: {steak: 140, slice: 20}, aliases: [seared tuna, ahi tuna], appearance: seared slices with a deep red centre,
  usda: 'Fish, tuna, yellowfin, fresh, cooked, dry heat', contains: [fish]}
White fish: {kind: item, commonness: 4, serving: 140, units: {fillet: 140}, aliases: [fish, baked fish, fish fillet, hake], appearance: 'flaky white fillet, lightly browned',
  usda: 'Fish, cod, baked or broiled', contains: [fish], servedWith: [White rice, Lemon]}
Cod: {kind: item, commonness: 3, serving: 150, units: {fillet: 150}, appearance: thick white fillet with large flakes,
  usda: 'Fish, cod, Atlantic, cooked, dry heat', contains: [fish]}
Tilapia: {kind: item, commonness: 3, serving: 115, units: {fillet: 115}, appearance: thin seasoned white fillet,
  usda: 'Fish, tilapia, cooked, dry heat', contains: [fish]}
Sea bass: {kind: item, commonness: 2, serving: 125, units: {fillet: 125}, aliases: [branzino, sea bream], appearance: white fillet with crisp silver skin,
  usda: 'Fish, sea bass, mixed species, cooked, dry heat', contains: [fish]}
Halibut: {kind: item, commonness: 2, serving: 160, units: {fillet: 160}, appearance: thick firm white seared fillet,
  usda: 'Fish, halibut, Atlantic and Pacific, cooked, dry heat', contains: [fish]}
Trout: {kind: item, commonness: 2, serving: 140, units: {fillet: 140}, appearance: pale pink fillet with speckled skin,
  usda: 'Fish, trout, rainbow, farmed, cooked, dry heat', contains: [fish]}
Mackerel: {kind: item, commonness: 2, serving: 88, units: {fillet: 88}, appearance: oily fillet with striped blue-silver skin,
  usda: 'Fish, mackerel, Atlantic, cooked, dry heat', contains: [fish]}
Sardines: {kind: item, commonness: 2, serving: 92, units: {can: 92, sardine: 12}, aliases: [canned sardines], appearance: small silver fish in a row,
  usda: 'Fish, sardine, Atlantic, canned in oil, drained solids with bone', contains: [fish]}
Anchovies: {kind: item, commonness: 1, serving: 20, units: {fillet: 4}, appearance: thin brown fillets in oil,
  usda: 'Fish, anchovy, european, canned in oil, drained solids', contains: [fish]}
Pickled herring: {kind: item, commonness: 1, serving: 60, units: {piece: 20}, aliases: [herring, rollmop], appearance: silver-skinned fish pieces with onion,
  usda: 'Fish, herring, Atlantic, pickled', contains: [fish]}
Kippers: {kind: item, commonness: 1, serving: 65, units: {fillet: 65}, appearance: golden-brown split smoked fish,
  usda: 'Fish, herring, Atlantic, kippered', contains: [fish]}
Swordfish: {kind: item, commonness: 1, serving: 140, units: {steak: 140}, appearance: thick pale fish steak with grill marks,
  usda: 'Fish, swordfish, cooked, dry heat', contains: [fish]}
Grilled whole fish: {kind: item, commonness: 3, serving: 200, units: {fish: 200}, aliases: [grilled fish, whole fish, snapper], appearance: 'a whole fish with charred skin, head and tail',
  recipe: {Sea bass: 196, Vegetable oil: 4}, cookedWeight: 200, servedWith: [White rice, Lemon]}
Fried fish: {kind: item, commonness: 3, serving: 170, units: {fillet: 170, piece: 60}, aliases: [battered fish, breaded fish, battered cod], appearance: fish fillet in crisp golden batter,
  recipe: {Raw white fish: 150, Flour: 24, Vegetable oil: 21}, cookedWeight: 170, servedWith: [French fries, Tartar sauce, Mushy peas]}
Fried catfish: {kind: item, commonness: 2, serving: 130, units: {fillet: 130}, aliases: [catfish], appearance: curled fillets in a cornmeal crust,
  usda: 'Fish, catfish, fried', contains: [fish, egg, gluten]}
Fish fingers: {kind: item, commonness: 3, serving: 112, units: {piece: 28}, aliases: [fish sticks], appearance: breaded golden rectangles,
  usda: 'Fish, fish sticks, frozen, prepared', contains: [fish, gluten], servedWith: [French fries, Peas]}
Fish cakes: {kind: item, commonness: 2, serving: 90, units: {cake: 90}, aliases: [fishcake, salmon patty], appearance: round breaded golden patties,
  recipe: {Raw white fish: 35, Boiled potatoes: 40, Breadcrumbs: 10, Raw egg: 5, Vegetable oil: 7}, cookedWeight: 90}
Shrimp: {kind: item, commonness: 4, serving: 85, units: {shrimp: 9, cup: 145}, aliases: [prawns, cooked shrimp, king prawns, 새우], appearance: curled pink and white shrimp,
  usda: 'Crustaceans, shrimp, cooked (not previously frozen)', contains: [fish]}
Grilled shrimp: {kind: item, commonness: 3, serving: 100, units: {shrimp: 12, skewer: 55}, aliases: [grilled prawns, shrimp skewers], appearance: charred orange shrimp,
  usda: 'Shrimp, grilled', contains: [fish]}
Fried shrimp: {kind: item, commonness: 3, serving: 110, units: {shrimp: 18}, aliases: [breaded shrimp, scampi, popcorn shrimp, ebi fry], appearance: golden breaded shrimp with tails,
  usda: 'Shrimp, fried', contains: [fish, egg, gluten]}
Crab: {kind: item, commonness: 2, serving: 100, units: {cup: 135, leg: 60}, aliases: [crab meat, crab legs], appearance: red-orange shell with white meat,
  usda: 'Crustaceans, crab, blue, cooked, moist heat', contains: [fish]}
Crab sticks: {kind: item, commonness: 2, serving: 68, units: {stick: 17}, aliases: [imitation crab, surimi, 맛살], appearance: white sticks with a red surface,
  usda: 'Crustaceans, crab, alaska king, imitation, made from surimi', contains: [fish, egg, gluten]}
Lobster: {kind: item, commonness: 2, serving: 120, units: {tail: 120, whole: 180}, aliases: [lobster tail], appearance: bright red shell with white meat,
  usda: 'Crustaceans, lobster, northern, cooked, moist heat', contains: [fish]}
Crayfish: {kind: item, commonness: 1, serving: 85, units: {piece: 5}, aliases: [crawfish], appearance: a pile of small red shellfish,
  usda: 'Crayfish, cooked', contains: [fish]}
Scallops: {kind: item, commonness: 2, serving: 100, units: {scallop: 25}, aliases: [seared scallops], appearance: round white scallops with a golden crust,
  usda: 'Scallops, grilled', contains: [fish]}
Mussels: {kind: item, commonness: 2, serving: 120, units: {mussel: 6}, aliases: [steamed mussels, moules, 홍합], appearance: open black shells with orange meat,
  usda: 'Mollusks, mussel, blue, cooked, moist heat', contains: [fish]}
Clams: {kind: item, commonness: 2, serving: 85, units: {clam: 8}, aliases: [steamed clams, 조개], appearance: small open grey shells,
  usda: 'Mollusks, clam, mixed species, cooked, moist heat', contains: [fish]}
Oysters: {kind: item, commonness: 2, serving: 84, units: {oyster: 14}, aliases: [raw oysters, 굴], appearance: grey oysters on the half shell,
  usda: 'Oysters, raw', contains: [fish], servedWith: [Lemon]}
Fried calamari: {kind: item, commonness: 3, serving: 120, units: {ring: 12}, aliases: [calamari, squid rings], appearance: golden battered rings,
  usda: 'Calamari, fried', contains: [fish, egg, gluten], servedWith: [Lemon]}
Grilled squid: {kind: item, commonness: 2, serving: 120, units: {whole: 150}, aliases: [squid, 오징어], appearance: white scored squid with char and tentacles,
  recipe: {Raw squid: 160, Olive oil: 4}, cookedWeight: 120}
Octopus: {kind: item, commonness: 2, serving: 100, units: {tentacle: 60}, aliases: [grilled octopus, pulpo, 문어], appearance: purple-red tentacles with suckers,
  usda: 'Mollusks, octopus, common, cooked, moist heat', contains: [fish]}
Eel: {kind: item, commonness: 1, serving: 120, units: {fillet: 120}, appearance: null,
  usda: 'Fish, eel, mixed species, cooked, dry heat', contains: [fish]}
Fish roe: {kind: item, commonness: 1, serving: 16, units: {tbsp: 16}, aliases: [caviar, ikura, tobiko], appearance: tiny glossy orange or black beads,
  usda: 'Fish, roe, mixed species, raw', contains: [fish]}
Haddock: {kind: item, commonness: 2, serving: 150, units: {fillet: 150}, appearance: null,
  usda: 'Fish, haddock, cooked, dry heat', contains: [fish]}
Pollock: {kind: item, commonness: 1, serving: 150, units: {fillet: 150}, appearance: null,
  usda: 'Fish, pollock, Atlantic, cooked, dry heat', contains: [fish]}
