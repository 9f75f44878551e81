export const simulator = {
  withoutPlans: 'Sans projets',
  withPlans: 'Avec projets',
  ifYouReturnOn: 'si vous rentrez le {{date}}',
  noPlansYet: 'aucun voyage prévu',
  shortFrom: 'mais insuffisant dès le {{date}}',
  noDelay: 'aucun retard',
  daysLater_one: '{{count, number}} jour plus tard',
  daysLater_other: '{{count, number}} jours plus tard',
  plannedTrips: 'Voyages prévus',
  planTrip: 'Prévoir un voyage',
  untitledPlan: 'Voyage prévu',
  emptyTitle: 'Aucun voyage prévu',
  emptyMessage:
    'Voyez l’effet d’un voyage sur votre date. Les projets ne changent jamais votre historique.',
  expectedReturn: 'Retour prévu du voyage en cours',
  expectedReturnHint: 'Laissez vide si vous rentrez aujourd’hui',
  applicationDateTitle: 'Je vise une date de demande',
  applicationDateHint: 'Voyez combien de temps vous pouvez partir',
  shortfall: {
    causedByPlans: 'Vos projets vous ramènent sous {{requiredDays, number}} jours',
    causedOtherwise: 'Vous repassez sous {{requiredDays, number}} jours',
    recovers:
      'Votre total est insuffisant dès le {{startDate}}, descend jusqu’à {{lowestDays, number}} et se rétablit le {{recoveryDate}}.',
    doesNotRecover:
      'Votre total est insuffisant dès le {{startDate}}, descend jusqu’à {{lowestDays, number}} et ne se rétablit pas d’ici 6 ans.',
  },
  startedPlan: {
    message: 'Ce projet ({{dates}}) n’est plus compté, car sa date de début est passée.',
    record: 'Enregistrer comme voyage',
    useAsReturn: 'Prévoir mon retour le {{date}}',
    returnSaved: 'Retour prévu le {{date}}',
  },
};

export const chart = {
  title: 'Vos jours au fil du temps',
  away: 'Voyage prévu',
  introduction_one:
    'Graphique de vos jours admissibles au fil du temps. Aujourd’hui, vous avez {{count, number}} jour.',
  introduction_other:
    'Graphique de vos jours admissibles au fil du temps. Aujourd’hui, vous avez {{count, number}} jours.',
  withoutPlans: {
    alreadyMet: 'Sans projets, vous avez déjà {{requiredDays, number}} jours.',
    reached: 'Sans projets, vous atteignez {{requiredDays, number}} jours le {{date}}.',
    notReached: 'Sans projets, vous n’atteignez pas {{requiredDays, number}} jours d’ici 6 ans.',
  },
  withPlans: {
    alreadyMet: 'Avec vos projets, vous avez déjà {{requiredDays, number}} jours.',
    reached: 'Avec vos projets, vous atteignez {{requiredDays, number}} jours le {{date}}.',
    notReached:
      'Avec vos projets, vous n’atteignez pas {{requiredDays, number}} jours d’ici 6 ans.',
  },
  finalTotal: 'Le graphique se termine le {{date}} sur un total de {{total, number}}.',
};

export const planEditor = {
  editTitle: 'Modifier le projet',
  startDate: 'Date de début',
  endDate: 'Date de fin',
  label: 'Nom',
  saved: 'Projet enregistré : {{dates}}',
  deletePlan: 'Supprimer le projet',
  deleteTitle: 'Supprimer ce projet?',
  deleteMessage: 'Le projet ({{dates}}) sera supprimé. Vos voyages enregistrés ne changent pas.',
  deleted: 'Projet supprimé',
  missingTitle: 'Ce projet a été supprimé',
};

export const applicationDate = {
  title: 'Date de demande',
  date: 'Je veux présenter ma demande le',
  emptyTitle: 'Choisissez votre date',
  emptyMessage: 'Vous verrez votre total ce jour-là et le plus long voyage encore possible.',
  withPlans: 'avec vos projets',
  surplus: { label: 'Jours de marge', caption: 'au-delà de {{requiredDays, number}}' },
  shortfall: { label: 'Jours manquants', caption: 'pour atteindre {{requiredDays, number}}' },
  notMetTitle: 'Pas assez de jours à cette date',
  notMetMessage: 'Choisissez une autre date ou raccourcissez un voyage prévu, s’il y a lieu.',
  useEarliestDate: 'Au plus tôt : {{date}}',
  furtherTrip: 'Un voyage de plus',
  tripStartDate: 'Départ le',
  limitedTitle_one: 'Jusqu’à {{count, number}} jour d’absence',
  limitedTitle_other: 'Jusqu’à {{count, number}} jours d’absence',
  noSurplusDayTitle: 'Une nuit à l’étranger au plus',
  limitedMessage:
    'Partez le {{startDate}} et rentrez au plus tard le {{returnDate}} pour garder {{requiredDays, number}} jours.',
  overlappingDays_one: 'Cela comprend {{count, number}} jour d’absence déjà prévu.',
  overlappingDays_other: 'Cela comprend {{count, number}} jours d’absence déjà prévus.',
  noLimitTitle: 'Aucune limite avant cette date',
  noLimitMessage:
    'Vous auriez encore {{requiredDays, number}} jours en restant à l’étranger jusqu’à votre demande. L’obligation de résidence s’applique toujours.',
};

export const countDetail = {
  window: 'Votre période d’admissibilité',
  windowHint: 'Si vous présentiez votre demande aujourd’hui, seules ces dates compteraient.',
  pr: 'À titre de résident permanent',
  prePr: 'Avant la résidence permanente',
  calendarDays: 'Jours civils',
  absentDays: 'Jours d’absence',
  excludedDays: 'Jours de périodes exclues',
  prDays: 'Jours comme RP',
  prePrDays: 'Jours avant la RP',
  prePrCredit: 'Crédit avant la RP',
  halfCredit: 'La moitié de {{prePrDays, number}}, jusqu’à {{maxCredit, number}}',
  cappedCredit: 'La moitié de {{prePrDays, number}}, plafonnée à {{maxCredit, number}}',
  noCredit: 'Aucune résidence temporaire dans cette période',
  total: 'Votre présence effective aujourd’hui',
  eligibleDays: 'Jours admissibles',
  roundedDown: 'Arrondi vers le bas',
  excludedPeriods: 'Périodes exclues',
  calculator: 'Vérifier avec la calculatrice d’IRCC',
  calculatorHint: 'Entrez la date du jour comme date de la demande',
};

export const saferDates = {
  title: 'Dates plus prudentes',
  withMargin: 'Avec votre marge',
  atTotal: 'à {{total, number}} jours',
  margin: 'Marge de sécurité',
  marginMessage:
    'IRCC conseille de présenter une demande avec plus de {{requiredDays, number}} jours, en cas d’erreur, sans préciser combien. Choisissez votre marge.',
  withoutCredit: 'Sans crédit avant la RP',
  withoutCreditMessage:
    'À cette date, vos jours comme résident permanent atteignent {{requiredDays, number}} à eux seuls. Des demandes ont été retournées faute de pouvoir vérifier un séjour comme visiteur.',
};

export const residency = {
  title: 'Obligation de résidence',
  status: {
    MET: 'Respectée',
    ON_TRACK: 'En bonne voie',
    NOT_MET: 'Non respectée selon cette estimation',
  },
  firstFiveYears:
    'Il s’agit d’une règle distincte pour garder le statut de résident permanent : {{requiredDays, number}} jours au Canada pendant vos cinq premières années ({{dates}}).',
  lastFiveYears:
    'Il s’agit d’une règle distincte pour garder le statut de résident permanent : {{requiredDays, number}} jours au Canada pendant les cinq dernières années ({{dates}}).',
  presentDays: 'Jours au Canada',
  requiredDays: '{{requiredDays, number}} requis',
  remainingAbsence: 'Jours d’absence',
  remainingAbsenceHint: 'encore permis',
  daysAbroad:
    'Certains jours à l’étranger peuvent compter, par exemple avec un conjoint citoyen canadien ou en affectation pour un employeur canadien. Cette estimation n’en compte aucun.',
};
