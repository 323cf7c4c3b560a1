export const de = {
  title: 'Mitteilungen',
  titleWithCount: 'Mitteilungen, %{count} neu',
  markAllRead: 'Alle als gelesen markieren',
  unread: 'Neu',
  empty: 'Neue Freigaben, Räume, Kommentare und Aufgaben erscheinen hier.',
  kinds: {
    shareReceived: '%{sender} hat das mit dir geteilt',
    spaceJoined: '%{sender} hat dich zum Raum hinzugefügt',
    commentAdded: '%{sender} hat kommentiert',
    assignmentCreated: '%{sender} hat eine Aufgabe gestellt',
    submissionReturned: '%{sender} hat deine Arbeit zurückgegeben',
  },
};
