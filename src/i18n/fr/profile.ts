export const profile = {
  setupTitle: 'Pour commencer',
  setupIntro: 'Quelques dates suffisent. Vous pourrez les modifier plus tard.',
  title: 'Profil',
  personalSection: 'À votre sujet',
  name: 'Votre nom',
  signedInAs: 'Compte : {{email}}',
  statusSection: 'Votre statut au Canada',
  prStartDate: 'Résident permanent depuis le',
  prStartHint: 'Sur votre Confirmation de résidence permanente',
  temporaryStartDate: 'Résident temporaire depuis le',
  temporaryStartHint:
    'Si vous étiez d’abord étudiant, travailleur, visiteur ou personne protégée. Ces jours comptent pour moitié, jusqu’à 365.',
  inCanada: 'Je suis au Canada',
  departureDate: 'Date de votre départ du Canada',
  defaultReason: 'Motif habituel',
  defaultReasonDescription: 'Attribué à chaque voyage noté avec le bouton de l’accueil.',
  excluded: {
    section: 'Périodes qui ne comptent pas',
    explanation:
      'La plupart des gens peuvent passer cette étape. La loi ne compte pas le temps passé sans statut, en attente d’une décision sur une demande d’asile ou à purger une peine (prison, libération conditionnelle ou probation). Seules les dates sont conservées, jamais la raison.',
    startDate: 'Premier jour de la période {{number}}',
    endDate: 'Dernier jour de la période {{number}}',
    add: 'Ajouter une période',
    remove: 'Retirer la période {{number}}',
  },
  start: 'Lancer le calcul',
  saved: 'Profil enregistré',
};
