export const importTrips = {
  intro: 'Ajoutez des années de voyages d’un coup. Vous les vérifiez avant tout enregistrement.',
  chooseFile: 'Choisir un fichier',
  chooseFileHint: 'CSV, TSV ou texte brut',
  paste: 'Coller le texte copié',
  pasteHint: 'Un historique I-94 ou des lignes de tableur',
  textLabel: 'Ou entrez un voyage par ligne',
  textPlaceholder: '2024-02-27  2024-03-02  États-Unis',
  reviewText: 'Vérifier les voyages',
  progress: { READING: 'Lecture de vos voyages…', SAVING: 'Enregistrement de vos voyages…' },
  i94: {
    title: 'Obtenez votre historique américain (I-94)',
    steps: {
      open: 'Ouvrez le site I-94 du service frontalier des États-Unis (CBP).',
      search: 'Choisissez « View Travel History » et entrez les données de votre passeport.',
      copy: 'Copiez tout le tableau, puis revenez le coller ici.',
    },
    openWebsite: 'Ouvrir le site I-94',
    url: 'https://i94.cbp.dhs.gov/',
  },
  spreadsheet: {
    title: 'Utilisez votre propre tableau',
    message:
      'Chaque ligne doit indiquer la date de départ du Canada et la date de retour. La destination, le motif et la note sont facultatifs.',
  },
  errorTitle: 'Rien n’a été importé',
  errors: {
    emptyClipboard:
      'Il n’y a aucun texte à coller. Copiez d’abord vos voyages ou autorisez le collage.',
    readFailed:
      'La lecture a échoué. Si le fichier est stocké en ligne, téléchargez-le et réessayez.',
    tooLarge:
      'Le contenu dépasse {{maxMegabytes, number}} Mo. Gardez seulement les colonnes des voyages ou importez-le en plusieurs parties.',
    tooManyRows:
      'Il y a plus de {{maxRowCount, number}} lignes. Importez-les en plusieurs parties.',
    notText:
      'L’application ne peut pas lire ce fichier comme du texte. Dans votre tableur, enregistrez-le au format « CSV UTF-8 ». Depuis un PDF ou une page Web, copiez le tableau et collez-le ici.',
    noDates:
      'Aucune date de voyage n’a été trouvée. Écrivez chaque date avec son jour, son mois et son année, comme 2024-05-31. Si le tableur affiche des nombres comme 45443, mettez ces colonnes au format date.',
    unclearColumns:
      'Les deux colonnes de dates ne sont pas claires. Mettez un voyage par ligne, sous les titres « Date de départ » et « Date de retour ».',
    reversedColumns:
      'Les retours précèdent les départs. Mettez « Date de départ » au-dessus du jour où vous avez quitté le Canada et « Date de retour » au-dessus du jour de votre retour.',
    unclosedQuote:
      'La ligne {{rowNumber, number}} contient un guillemet (") non fermé. Retirez-le et réessayez.',
    lineTooLong:
      'La ligne {{rowNumber, number}} est trop longue pour un seul voyage. Mettez un voyage par ligne et gardez seulement les colonnes des voyages.',
    unusedDateColumn:
      'À la ligne {{rowNumber, number}}, la date sous « {{header}} » est en dehors du voyage. Gardez deux colonnes de dates : « Date de départ » pour le jour où vous avez quitté le Canada et « Date de retour » pour le jour de votre retour.',
    travelLegs:
      'Ceci ressemble à une liste de vols ou d’autres allers simples. Mettez chaque voyage complet sur une ligne, avec « Date de départ » au-dessus du jour où vous avez quitté le Canada et « Date de retour » au-dessus du jour de votre retour.',
    staysInCanada:
      'Ceci semble indiquer des séjours au Canada. Indiquez seulement vos voyages hors du Canada, sous les titres « Date de départ » et « Date de retour ».',
    crossingLog:
      'Chaque ligne contient un seul passage, et rien ne confirme qu’il s’agit d’un historique I-94. Si c’en est un, copiez tout le tableau avec ses titres. Si c’est votre propre registre, mettez un voyage par ligne : le jour où vous avez quitté le Canada, puis celui de votre retour.',
    misalignedI94:
      'Dans cet historique I-94, les dates ne sont pas à côté de leur mention Arrival ou Departure. Copiez le tableau depuis le site plutôt que depuis un PDF.',
  },
  dateOrder: {
    title: 'Quelle date est {{text}}?',
    ambiguousDateOrder: 'Ces dates peuvent se lire de plusieurs façons, ce qui change votre total.',
    mixedDateOrder:
      'Certaines dates commencent par le jour et d’autres par le mois. Votre choix s’applique à toutes : vérifiez ensuite chaque voyage.',
    orders: {
      dayFirst: 'Jour en premier',
      monthFirst: 'Mois en premier',
      yearFirst: 'Année en premier',
    },
    notADate: 'Date impossible',
  },
  saved_one: '{{count, number}} voyage importé',
  saved_other: '{{count, number}} voyages importés',
  savedMessage_one:
    'Votre estimation est maintenant de {{count, number}} jour admissible. Vous pourrez aussi annuler plus tard, sous Importer des voyages.',
  savedMessage_other:
    'Votre estimation est maintenant de {{count, number}} jours admissibles. Vous pourrez aussi annuler plus tard, sous Importer des voyages.',
  notStored:
    'Les voyages importés pourraient être perdus si l’application se ferme. Libérez de l’espace, puis touchez Réessayer à l’accueil.',
  lastImport: {
    title: 'Votre dernière importation',
    message_one: 'Elle a ajouté {{count, number}} voyage.',
    message_other: 'Elle a ajouté {{count, number}} voyages.',
    undo: 'Annuler l’importation',
    confirmTitle: 'Annuler cette importation?',
    confirmMessage_one: '{{count, number}} voyage sera supprimé, avec vos modifications.',
    confirmMessage_other: '{{count, number}} voyages seront supprimés, avec vos modifications.',
    keptMessage_one:
      '{{count, number}} voyage sera conservé, car vous y avez enregistré un passage.',
    keptMessage_other:
      '{{count, number}} voyages seront conservés, car vous y avez enregistré un passage.',
    undone: 'Importation annulée',
  },
};

export const importReview = {
  title: 'Vérifier l’importation',
  totalNow: 'Maintenant',
  totalNowUnit_one: 'jour admissible',
  totalNowUnit_other: 'jours admissibles',
  totalAfter: 'Après l’importation',
  noChange: 'Aucun changement',
  fewerDays_one: '{{count, number}} jour de moins',
  fewerDays_other: '{{count, number}} jours de moins',
  i94Title: 'L’I-94 est incomplet',
  i94Message:
    'Il omet les voyages dans d’autres pays et, souvent, les sorties par voie terrestre : ajoutez-les vous-même. « Arrival » est lu comme un départ du Canada.',
  unknownDestinations_one: '{{count, number}} ligne a une destination inconnue.',
  unknownDestinations_other: '{{count, number}} lignes ont une destination inconnue.',
  unknownReasons_one: '{{count, number}} ligne a un motif inconnu.',
  unknownReasons_other: '{{count, number}} lignes ont un motif inconnu.',
  useValue: 'Utiliser plutôt « {{value}} »',
  defaultsTitle: 'Compléter les détails manquants',
  sections: {
    problem: 'À vérifier',
    new: 'Nouveaux voyages',
    duplicate: 'Doublons',
    beforeStatus: 'Trop anciens',
    skipped: 'Ignorés',
    heading: 'Lus comme des titres',
  },
  filter: 'Lignes à afficher',
  allRows: 'Tout',
  filterOption: '{{title}} ({{rowCount, number}})',
  notAdded_one: '{{count, number}} ligne, non ajoutée',
  notAdded_other: '{{count, number}} lignes, non ajoutées',
  rowCount_one: '{{count, number}} ligne',
  rowCount_other: '{{count, number}} lignes',
  row: 'Ligne {{rowNumber, number}}',
  rowDetail: 'Ligne {{rowNumber, number}} · {{detail}}',
  left: 'Départ le {{date}}',
  back: 'Retour le {{date}}',
  problems: {
    duplicateRow: 'Cette ligne en répète une autre.',
    unreadableRow: 'Cette ligne n’a pas pu être lue comme un voyage.',
    unknownDate: '« {{value}} » n’a pas pu être lu comme une date.',
    utcDate: '« {{value}} » est en temps universel (UTC). Au Canada, c’était peut-être la veille.',
    missingDeparture: 'Ce retour n’a pas de départ.',
    missingReturn: 'Ce départ n’a pas de retour.',
    returnBeforeDeparture: 'Le retour précède le départ.',
    unknownDestination: '« {{value}} » ne correspond pas à un seul pays.',
    unknownReason: '« {{value}} » ne fait pas partie des motifs.',
    noteTooLong: 'La note est trop longue.',
  },
  overlapsRow: 'Ce voyage chevauche la ligne {{rowNumber, number}} ({{dates}}).',
  stillAway: 'Ce voyage est en cours',
  skip: 'Ignorer la ligne',
  keep: 'Garder le voyage',
  save_one: 'Importer {{count, number}} voyage',
  save_other: 'Importer {{count, number}} voyages',
  nothingNew: 'Aucun nouveau voyage',
  unresolvedTitle_one: 'Omettre {{count, number}} ligne?',
  unresolvedTitle_other: 'Omettre {{count, number}} lignes?',
  unresolvedMessage:
    'Les lignes à vérifier ne seront pas importées. Un voyage manquant compte comme du temps au Canada : votre total pourrait être trop élevé.',
  beforeStatusMessage_one:
    '{{count, number}} ligne est trop ancienne pour compter et ne sera pas importée. Vérifiez son année.',
  beforeStatusMessage_other:
    '{{count, number}} lignes sont trop anciennes pour compter et ne seront pas importées. Vérifiez leurs années.',
  importAnyway: 'Importer le reste',
  keepReviewing: 'Continuer à vérifier',
};

export const exportTrips = {
  title: 'Exporter en CSV',
  fileName: 'voyages-{{date}}.csv',
  empty: 'Il n’y a encore aucun voyage à exporter.',
  failed: 'Impossible de partager le fichier. Veuillez réessayer.',
  columns: {
    departureDate: 'Date de départ',
    returnDate: 'Date de retour',
    destination: 'Pays de destination',
    reason: 'Motif',
    daysAbsent: 'Jours d’absence',
    note: 'Note',
    departureTime: 'Heure de départ',
    returnTime: 'Heure de retour',
  },
};

export const reminder = {
  title: 'Rappel de retour',
  description:
    'Recevez une notification si un voyage est encore en cours, au cas où vous auriez oublié de noter votre retour.',
  off: 'Désactivé',
  afterDays_one: 'Après {{count, number}} jour',
  afterDays_other: 'Après {{count, number}} jours',
  blocked: 'Notifications désactivées',
  deniedMessage:
    'Pour recevoir ce rappel, autorisez les notifications de cette application dans les réglages du téléphone.',
  openSettings: 'Ouvrir les réglages',
  failed: 'Impossible de programmer le rappel.',
  notificationTitle: 'De retour au Canada?',
  notificationBody:
    'Votre voyage est toujours en cours. Si vous êtes de retour, ajoutez votre date de retour.',
};
