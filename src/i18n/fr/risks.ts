export const risks = {
  title: 'Risques',
  source: 'Géorisques',
  hazards: { flood: 'Inondation', clay: 'Sols argileux', pollution: 'Pollution des sols' },
  levels: {
    none: 'Rien de recensé',
    low: 'Faible',
    medium: 'Moyen',
    high: 'Élevé',
    unknown: 'Inconnu',
  },
  scopes: { parcel: 'Parcelle\u00a0:', commune: 'Commune\u00a0:' },
  nothingRecorded: {
    flood: 'aucune zone inondable recensée à cet endroit.',
    clay: 'hors des zones argileuses de la carte officielle.',
    pollution: 'aucun site pollué ou industriel recensé à moins de 100\u00a0m.',
  },
  bases: {
    provider_failure: 'Géorisques n’a pas répondu pour ce risque.',
    not_mapped: 'la carte officielle ne renseigne pas ce secteur.',
    clay_exposure_map:
      'selon la carte officielle des argiles, qui peuvent fissurer les murs en séchant.',
    flood_frequent_scenario: 'en zone inondable lors d’une crue fréquente.',
    flood_medium_scenario:
      'en zone inondable lors d’une crue qui revient environ une fois par siècle.',
    flood_rare_scenario: 'en zone inondable lors d’une crue rare seulement.',
    flood_plan_prohibition: 'le plan de prévention des inondations y interdit de construire.',
    flood_plan_prescription:
      'le plan de prévention des inondations y impose des règles de construction.',
    flood_plan_other_zone: 'dans une zone du plan de prévention des inondations.',
    flood_plan_without_zones:
      'un plan de prévention s’applique, mais ses zones ne sont pas en ligne. Consultez-le en mairie.',
    flood_outside_mapped_zones:
      'exposée aux inondations, mais le centre de la parcelle est hors des zones cartographiées.',
    flood_commune_without_map:
      'exposée aux inondations, sans carte en ligne pour situer la parcelle.',
    pollution_regulated_site: 'sur un site pollué suivi ou réglementé par l’État.',
    pollution_recorded_site: 'un site industriel ou potentiellement pollué y est recensé.',
    pollution_nearby_site:
      'un site industriel ou potentiellement pollué est recensé à moins de 100\u00a0m.',
  },
  disclaimer:
    'L’inondation et les argiles sont relevées au centre de la parcelle. Les niveaux d’inondation et de pollution sont une lecture de Lopin. Ils ne remplacent pas l’état des risques remis lors d’une vente.',
};
