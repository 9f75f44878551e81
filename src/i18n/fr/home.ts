export const home = {
  openProfile: 'Profil : {{name}}',
  inCanada: 'Au Canada',
  outsideSince: 'À l’étranger depuis le {{date}}',
  ofRequiredDays: 'sur {{requiredDays, number}} jours',
  progressLabel:
    'Présence effective estimée : {{eligibleDays, number}} jours sur {{requiredDays, number}}',
  howCounted: 'Détail du calcul',
  requirementMet: 'Présence effective atteinte',
  requirementMetMessage:
    'Selon cette estimation, vous avez assez de jours. Les impôts, la langue et d’autres conditions s’appliquent aussi.',
  earliestDate: 'Au plus tôt',
  today: 'Aujourd’hui',
  ifYouStay: 'si vous restez au Canada',
  ifYouReturnToday: 'si vous rentrez aujourd’hui',
  byDaysAlone: 'selon les jours seulement',
  notReachable: 'Impossible d’ici 6 ans',
  daysRemaining: 'Jours restants',
  percentDone: '{{percent}} % du chemin',
  surplusDays_one: '{{count, number}} jour de marge',
  surplusDays_other: '{{count, number}} jours de marge',
  lastTrip: 'Dernier voyage · {{dates}}',
  currentTrip: 'Ce voyage · {{dates}}',
  absences: 'Absences des 5 dernières années',
  forgotDeparture: 'Un passage oublié?',
  forgotDepartureHint: 'Ajoutez le voyage avec ses vraies dates',
  forgotReturn: 'Déjà de retour, ou noté en retard?',
  forgotReturnHint: 'Corrigez les dates de ce voyage',
  pastTrips: {
    title: 'Ajoutez vos voyages passés',
    message:
      'D’ici là, chaque jour compte comme un jour au Canada. Ce total est donc peut-être trop élevé.',
    add: 'Ajouter',
    import: 'Importer',
    none: 'Aucun',
    confirmTitle: 'Aucun voyage passé?',
    confirmMessage:
      'Confirmez que vous n’avez pas quitté le Canada depuis le {{date}}, sauf pour les voyages déjà inscrits. Les allers-retours d’un jour comptent aussi.',
    confirm: 'Confirmer',
  },
};

export const wait = {
  longer: {
    DAYS_LEAVE_WINDOW:
      'L’attente est de {{waitDays, number}} jours, et non de {{daysRemaining, number}}, car d’anciens jours sortent de la période de cinq ans à mesure que vous en ajoutez.',
    FUTURE_ABSENCE:
      'L’attente est de {{waitDays, number}} jours, et non de {{daysRemaining, number}}, car vos prochains jours à l’étranger ne comptent pas.',
    FUTURE_EXCLUDED_PERIOD:
      'L’attente est de {{waitDays, number}} jours, et non de {{daysRemaining, number}}, car les jours à venir d’une période exclue ne comptent pas.',
  },
  notReachable: {
    DAYS_LEAVE_WINDOW:
      'Il n’y a pas encore de date, car d’anciens jours sortent de la période de cinq ans à mesure que vous en ajoutez.',
    FUTURE_ABSENCE:
      'Il n’y a pas encore de date, car vos prochains jours à l’étranger ne comptent pas.',
    FUTURE_EXCLUDED_PERIOD:
      'Il n’y a pas encore de date, car les jours à venir d’une période exclue ne comptent pas.',
  },
};

export const tap = {
  button: { EXIT_CANADA: 'Entrée aux É.-U.', ENTER_CANADA: 'Retour au Canada' },
  buttonHint: {
    EXIT_CANADA: 'Note que vous quittez le Canada maintenant',
    ENTER_CANADA: 'Note que vous rentrez au Canada maintenant',
  },
  saved: {
    EXIT_CANADA: 'Entrée aux É.-U. enregistrée à {{time}}',
    ENTER_CANADA: 'Retour au Canada enregistré à {{time}}',
  },
  savedWithoutLocation: 'Enregistré sans position',
  undoFirstTap: 'Annuler le passage',
  shortcutExpired:
    'Rien n’a été ajouté : l’ouverture a pris trop de temps. Notez le passage à l’accueil.',
  undone: 'Passage supprimé',
  doubleTap_one: 'Double appui ignoré. Prochain passage dans {{count}} seconde.',
  doubleTap_other: 'Double appui ignoré. Prochain passage dans {{count}} secondes.',
  wrongDirection: {
    EXIT_CANADA: 'Rien n’a été ajouté : votre sortie du Canada est déjà enregistrée.',
    ENTER_CANADA: 'Rien n’a été ajouté : votre retour au Canada est déjà enregistré.',
  },
};
