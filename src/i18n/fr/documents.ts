export const documents = {
  scan: 'Numériser',
  search: 'Rechercher un document',
  closeSearch: 'Fermer la recherche',
  emptyTitle: 'Aucun document numérisé.',
  emptyMessage:
    'Numérisez vos timbres de passeport, cartes d’embarquement ou fiches journalières, et gardez-les ici en PDF.',
  noMatchTitle: 'Aucun document trouvé',
  noMatchMessage: 'Essayez un autre mot ou une autre catégorie.',
  showAll: 'Tout afficher',
  title: 'Titre',
  category: 'Catégorie',
  allCategories: 'Tous',
  categories: {
    PASSPORT: 'Passeport',
    PR_CARD: 'Carte RP',
    TRAVEL: 'Voyage',
    WORK: 'Travail',
    OTHER: 'Autre',
  },
  summary_one: '{{count, number}} page · {{date}}',
  summary_other: '{{count, number}} pages · {{date}}',
  notUploaded: 'Non sauvegardé',
  share: 'Partager',
  shareFailed: 'Impossible de partager le PDF. Veuillez réessayer.',
  defaultFileName: 'Document',
};

export const scanReview = {
  title: 'Vérifier les pages',
  opening: 'Ouverture du numériseur…',
  deniedTitle: 'Autorisez l’appareil photo',
  deniedMessage:
    'L’accès à l’appareil photo est désactivé pour cette application. Activez-le dans les réglages, puis réessayez.',
  openSettings: 'Ouvrir les réglages',
  failedTitle: 'Impossible de numériser',
  failedMessage:
    'Vérifiez l’espace libre de votre téléphone. Sur Android, la première numérisation exige aussi les services Google Play et une connexion.',
  noPages: 'Ajoutez au moins une page pour enregistrer ce document.',
  pages: 'Pages',
  pageCount: '{{value, number}} sur {{max, number}}',
  page: 'Page {{number, number}}',
  moveUp: 'Monter la page {{number, number}}',
  moveDown: 'Descendre la page {{number, number}}',
  remove: 'Retirer la page {{number, number}}',
  removed: 'Page {{number, number}} retirée',
  addPages: 'Ajouter des pages',
  save: 'Enregistrer le PDF',
  saving: 'Création du PDF…',
  saved: 'Enregistré dans Documents',
  failures: {
    TOO_MANY_PAGES:
      'Un document peut compter jusqu’à {{maxPages, number}} pages. Retirez-en pour l’enregistrer.',
    TOO_LARGE: 'Ce PDF dépasse {{maxMegabytes, number}} Mo. Retirez des pages pour l’enregistrer.',
    DISK_FULL: 'Votre téléphone manque d’espace. Libérez-en et enregistrez de nouveau.',
    FAILED: 'Impossible de créer le PDF. Veuillez enregistrer de nouveau.',
  },
};

export const documentViewer = {
  title: 'Document',
  position: 'Page {{number, number}} sur {{total, number}}',
  rename: 'Renommer',
  renamed: 'Modifications enregistrées',
  deleteDocument: 'Supprimer le document',
  deleteTitle: 'Supprimer ce document?',
  deleteMessage:
    '« {{title}} » sera supprimé de tous vos téléphones. Cette action est irréversible.',
  deleted: 'Document supprimé',
  missingTitle: 'Ce document a été supprimé',
  missingMessage: 'Il a été retiré sur ce téléphone ou sur un autre.',
  downloading: 'Téléchargement…',
  progress: '{{percent, number}} %',
  problems: {
    OFFLINE: {
      title: 'Vous êtes hors ligne',
      message:
        'Ce document n’est pas encore sur ce téléphone. Il sera téléchargé au retour du réseau.',
    },
    NOT_UPLOADED: {
      title: 'Pas encore sauvegardé',
      message:
        'Ouvrez l’application sur le téléphone qui a enregistré ce document et gardez-le en ligne.',
    },
    DISK_FULL: { title: 'Votre téléphone manque d’espace', message: 'Libérez-en, puis réessayez.' },
    FAILED: {
      title: 'Impossible de télécharger le document',
      message: 'Vérifiez votre connexion et réessayez.',
    },
    UNREADABLE: {
      title: 'Impossible d’afficher le document',
      message: 'Vous pouvez quand même le partager et l’ouvrir dans une autre application.',
    },
  },
};

export const reports = {
  title: 'Rapports',
  startDate: 'Du',
  endDate: 'Au',
  useDefaultRange: 'Utiliser les 5 dernières années',
  todayOmitted: 'Vous avez passé la frontière aujourd’hui, donc après ces dates.',
  includeToday: 'Inclure aujourd’hui',
  summary: 'Dans ce rapport',
  eligibleDays: 'Jours admissibles',
  eligibleDaysCaption: 'sur {{required, number}} requis',
  rangeDays: 'Jours comptés',
  rangeDaysCaption: 'Pour ces dates seulement, et non votre total sur cinq ans',
  daysAbsent: 'Jours d’absence',
  tripCount_one: 'en {{count, number}} voyage',
  tripCount_other: 'en {{count, number}} voyages',
  crossings: 'Passages à la frontière',
  print: 'Imprimer',
  save: 'Enregistrer dans Documents',
  saved: 'Rapport enregistré dans Documents',
  open: 'Ouvrir',
  documentTitle: 'Rapport de voyages, {{dates}}',
  failures: {
    TOO_LARGE: 'Ce rapport est trop volumineux. Choisissez une période plus courte.',
    DISK_FULL: 'Votre téléphone manque d’espace. Libérez-en et réessayez.',
    FAILED: 'Une erreur s’est produite avec le PDF. Veuillez réessayer.',
  },
  past: 'Rapports précédents',
  noPast: 'Les rapports que vous imprimez, partagez ou enregistrez paraîtront ici.',
  pastSummary_one: '{{count, number}} jour compté · créé le {{date}}',
  pastSummary_other: '{{count, number}} jours comptés · créé le {{date}}',
  savedBadge: 'Dans Documents',
  rangeRestored: 'Dates reprises de ce rapport',
};

export const reportPdf = {
  title: 'Historique de voyages et présence effective',
  subtitle: 'Du {{startDate}} au {{endDate}} · Créé le {{today}} avec Border Day Counter',
  dateRange: 'Du {{startDate}} au {{endDate}}',
  pageNumber: 'Page {{number, number}} sur {{total, number}}',
  continued: '{{heading}} (suite)',
  total: {
    eligibilityLabel: 'Jours admissibles estimés dans les cinq ans précédant le {{today}}',
    eligibilityNote: 'La citoyenneté exige {{required, number}} jours de présence effective.',
    rangeLabel: 'Jours comptés du {{startDate}} au {{endDate}} seulement',
    rangeNote:
      'Ce n’est pas votre total sur cinq ans. Ne le comparez pas à l’exigence de {{required, number}} jours.',
  },
  profile: {
    heading: 'Dates de statut',
    status: 'Statut',
    dates: 'Dates',
    prStart: 'Résident permanent depuis le',
    temporaryStart: 'Résident temporaire depuis le',
    excludedPeriod: 'Période qui ne compte pas',
  },
  sum: {
    heading: 'Calcul du total',
    status: 'Statut',
    calendarDays: 'Jours civils',
    absenceDays: '− Absences',
    excludedDays: '− Exclus',
    countedDays: '= Au Canada',
    credit: 'Jours comptés',
    pr: 'Résident permanent',
    prDetail: '{{dates}}. Chaque jour compte pour un.',
    prePr: 'Résident temporaire',
    prePrDetail: '{{dates}}. Chaque jour compte pour moitié, jusqu’à {{max, number}} jours.',
    total: 'Total, arrondi vers le bas',
  },
  absences: {
    heading: 'Absences du Canada',
    number: 'No',
    departure: 'Départ',
    return: 'Retour',
    days: 'Jours',
    ongoing: 'En cours',
    partial_one:
      'En partie hors des dates du rapport. Le voyage entier compte {{count, number}} jour d’absence.',
    partial_other:
      'En partie hors des dates du rapport. Le voyage entier compte {{count, number}} jours d’absence.',
    total: 'Total',
    empty: 'Aucune absence n’est enregistrée pour ces dates.',
  },
  crossings: {
    heading: 'Passages à la frontière',
    tripNumber: 'Voyage',
    date: 'Date',
    direction: 'Sens',
    accuracy: 'Précision (m)',
    unknownTime: 'Non notée',
    empty: 'Aucun passage n’est enregistré pour ces dates.',
  },
  disclaimer: {
    heading: 'À propos de ce rapport',
    method:
      'Le jour du départ et celui du retour comptent comme des jours au Canada. Un voyage en cours est compté jusqu’à la veille du rapport. Un jour couvert par deux voyages est compté une fois. Le temps sans voyage enregistré compte comme du temps au Canada.',
    unofficial:
      'Ce rapport sert de référence personnelle. Border Day Counter est une application indépendante et non officielle, qui ne donne aucun conseil juridique ou en immigration.',
  },
};
