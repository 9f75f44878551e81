export const storage = {
  writeFailed: 'Impossible d’enregistrer sur ce téléphone. Libérez de l’espace et réessayez.',
  writeFailedTitle: 'Non enregistré sur ce téléphone',
  writeFailedMessage:
    'Vos dernières modifications pourraient être perdues si l’application se ferme. Libérez de l’espace, puis réessayez.',
  readFailedTitle: 'Impossible d’ouvrir vos données',
  readFailedMessage: {
    READ_FAILED:
      'Rien n’a été modifié ni effacé. Réessayez et, au besoin, redémarrez votre téléphone et mettez l’application à jour.',
    RETRY_FAILED:
      'Elles ne s’ouvrent toujours pas. Si redémarrer votre téléphone ne règle rien, vous pouvez les télécharger de nouveau à partir de votre compte.',
    RECOVERY_FAILED:
      'Le stockage de ce téléphone ne répond pas. Vos données synchronisées sont intactes dans votre compte. Libérez de l’espace, redémarrez votre téléphone et réessayez.',
    NEWER_FORMAT:
      'Elles ont été enregistrées par une version plus récente de l’application. Mettez-la à jour pour les ouvrir. Rien n’a été modifié ni effacé.',
  },
  recovery: {
    action: 'Retélécharger mes données',
    confirmTitle: 'Remplacer les données de ce téléphone?',
    confirmMessage:
      'Les modifications non synchronisées seront perdues : vérifiez ensuite vos derniers voyages. Les PDF de ce téléphone sont conservés. Une connexion est nécessaire.',
    confirm: 'Remplacer',
  },
};

export const sync = {
  status: {
    SYNCED: 'Synchronisé',
    SYNCING: 'Synchronisation',
    OFFLINE: 'Hors ligne',
    FAILED: 'Non synchronisé',
  },
  offlineWithCount: 'Hors ligne · {{count, number}} en attente',
  explanation: {
    SYNCED: 'Tout est sauvegardé dans votre compte.',
    SYNCING: 'Vos dernières modifications sont en cours de sauvegarde.',
    OFFLINE: 'Vous pouvez continuer. Tout sera synchronisé au retour du réseau.',
    FAILED:
      'Vos données sont sur ce téléphone, mais n’ont pas encore pu être sauvegardées. L’application continue d’essayer.',
  },
  firstPull: {
    LOADING: {
      title: 'Chargement de vos données',
      message: 'Cela n’arrive qu’une fois par téléphone.',
    },
    OFFLINE: {
      title: 'Vous êtes hors ligne',
      message:
        'Connectez-vous une fois pour charger vos données. Ensuite, l’application fonctionne sans réseau.',
    },
    FAILED: {
      title: 'Impossible de charger vos données',
      message:
        'Le serveur n’a pas répondu. Vos données sont intactes et l’application continue d’essayer.',
    },
  },
};
