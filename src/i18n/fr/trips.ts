export const trips = {
  addTrip: 'Ajouter',
  importTrips: 'Importer des voyages',
  views: { LIST: 'Liste', CALENDAR: 'Calendrier' },
  emptyTitle: 'Votre historique de voyages',
  emptyMessage:
    'Aucun voyage pour l’instant — touchez « Entrée aux É.-U. » à l’accueil ou ajoutez un voyage passé.',
  ongoingDates: '{{date}} – en cours',
  sameDay: '{{destination}} · même jour',
  method: { TAP: 'Noté au passage', MANUAL: 'Saisi à la main' },
  reason: 'Motif',
  noReason: 'Non précisé',
  reasons: {
    TRANSPORTATION_JOB: 'Emploi dans le transport',
    BUSINESS: 'Affaires',
    SELF_EMPLOYED_BUSINESS: 'Travail autonome',
    WORKING_HOLIDAY: 'Vacances-travail',
    STUDY: 'Études',
    TOURISM: 'Tourisme',
    FAMILY: 'Famille',
    OTHER: 'Autre',
  },
  reasonDescription: 'La demande de citoyenneté exige le motif de chaque absence.',
  destination: 'Destination',
  searchCountries: 'Rechercher un pays',
  recentCountries: 'Récents',
  allCountries: 'Tous les pays',
  noCountryTitle: 'Aucun pays trouvé',
  noCountryMessage: 'Vérifiez l’orthographe ou essayez les premières lettres.',
};

export const calendar = {
  previousMonth: 'Mois précédent',
  nextMonth: 'Mois suivant',
  previousYear: 'Année précédente',
  nextYear: 'Année suivante',
  backToToday: 'Revenir à ce mois-ci',
  dayLabel: '{{date}} : {{kind}}',
  todayLabel: 'Aujourd’hui, {{date}} : {{kind}}',
  kinds: {
    IN_CANADA: 'Au Canada',
    TRAVEL_DAY: 'Départ ou retour',
    ABSENT: 'Absence',
    PLANNED: 'Prévu',
    EXCLUDED: 'Période exclue',
    BEFORE_STATUS: 'Avant votre statut',
    FUTURE: 'Rien de prévu',
  },
  hint: 'Touchez un jour pour ouvrir son voyage. Les jours de départ et de retour comptent comme des jours au Canada.',
  tappedTrip: '{{destination}} · départ à {{time}}',
};

export const tripEditor = {
  addTitle: 'Ajouter un voyage',
  editTitle: 'Modifier le voyage',
  departure: { date: 'Date de départ', time: 'Heure de départ' },
  return: { date: 'Date de retour', time: 'Heure de retour' },
  returnHint: 'Laissez vide si le voyage est en cours',
  timeHint: 'Facultatif',
  note: 'Note',
  method: 'Méthode',
  crossings: 'Passages enregistrés',
  countExplanation:
    'Le jour du départ et celui du retour comptent tous deux comme des jours au Canada.',
  saveAndAdd: 'Voyage suivant',
  saved: 'Voyage enregistré : {{dates}}',
  deleteTrip: 'Supprimer le voyage',
  deleteTitle: 'Supprimer ce voyage?',
  deleteMessage:
    'Le voyage ({{dates}}) et ses passages seront supprimés. Cette action est irréversible.',
  deleted: 'Voyage supprimé',
  missingTitle: 'Ce voyage a été supprimé',
  missingMessage: 'Il a été retiré sur ce téléphone ou sur un autre.',
};

export const crossing = {
  title: 'Passage',
  row: {
    EXIT_CANADA: 'Départ le {{date}}, {{time}}',
    ENTER_CANADA: 'Retour le {{date}}, {{time}}',
  },
  direction: { EXIT_CANADA: 'Sortie du Canada', ENTER_CANADA: 'Retour au Canada' },
  source: { GPS: 'GPS', NONE: 'Sans position' },
  localTime: 'Heure locale',
  utcOffset: 'UTC{{offset}}',
  location: 'Position',
  coordinates: 'Coordonnées',
  accuracyValue: 'À {{meters, number}} m près',
  noLocationMessage:
    'La localisation était désactivée, refusée ou trop lente à ce moment-là. Le passage compte quand même.',
  openSettings: 'Réglages de localisation',
  corrected: 'Vous avez corrigé cette heure. Le passage a été noté à {{time}} le {{date}}.',
  trip: 'Voyage',
  missingTitle: 'Ce passage a été supprimé',
};

export const overlaps = {
  title: 'Chevauchements',
  noticeTitle_one: 'Deux voyages se chevauchent',
  noticeTitle_other: 'Plusieurs voyages se chevauchent',
  noticeMessage:
    'Chaque jour d’absence est compté une seule fois, mais une seule version peut être la bonne.',
  review: 'Vérifier',
  explanation:
    'Ces voyages couvrent en partie les mêmes jours, ce qui peut arriver quand deux téléphones sont utilisés hors ligne. Gardez le bon, ou touchez un voyage pour corriger ses dates.',
  remaining_one: '{{count, number}} autre chevauchement après celui-ci',
  remaining_other: '{{count, number}} autres chevauchements après celui-ci',
  keep: 'Garder ce voyage',
  confirmTitle: 'Supprimer l’autre voyage?',
  resolvedTitle: 'Plus aucun chevauchement',
  resolvedMessage: 'Votre historique de voyages est cohérent.',
};
