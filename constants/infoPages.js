// The texts of the pages under Account. Keep `privacy` in step with docs/data-model.md.

export const INFO_PAGES = {
  rules: {
    title: 'Community rules',
    sections: {
      'Be good company': [
        'Treat everyone with respect. No harassment, hate, threats or sexual content.',
        'Be yourself. Don’t use another person’s name or photo.',
        'No spam, and no selling.',
      ],
      'Host honestly': [
        'Post runs that you mean to show up for, at the pace and distance you’ll really run.',
        'If plans change, edit or cancel the run so that everyone knows.',
      ],
      'Stay safe': [
        'Meet in a public place, not at your door. Tell someone where you’re going.',
        'Keep a hidden meeting point to yourself.',
        'You run at your own risk. Know your limits, and follow the traffic rules.',
      ],
      'If something is wrong': [
        'Block anyone from their profile. Report a person, run, club or message from its menu.',
        'Content that breaks these rules is removed, and accounts can be disabled.',
        'In an emergency, call the emergency services first: 112 in Europe.',
      ],
    },
  },
  privacy: {
    title: 'Privacy notice',
    sections: {
      'What Kiezrun stores': [
        'Your email address and how you sign in. With Google, also your Google name and picture link. Other runners never see these.',
        'Your profile: name, photo, home city, pace and the date you joined.',
        'The runs you post and join, your friends, clubs, blocks and reports.',
        'Your messages, and when you last read each chat. They are not end-to-end encrypted.',
        'Your notifications for 30 days, their settings and your phone’s notification token.',
        'Daily counts of your posts and requests, to limit spam.',
      ],
      'Who sees what': [
        'Signed-in runners can see your profile. You can opt out of the name search.',
        'Whoever can see a run can see who is going.',
        'On request and private runs, only the host and those going see the exact meeting point.',
        'Only the people in a chat can read it. A reported message is copied for the moderators.',
      ],
      'Your location': [
        'With your permission, it’s read once to center the map. It is never stored or sent to Kiezrun.',
        'Kiezrun doesn’t record your runs. It has no ads and no analytics.',
      ],
      'Where it’s kept': [
        'On Google’s Firebase services. Apple or Google draws the map, and sees which area you view.',
        'Recent runs and chats are also kept on your phone for offline use, until you sign out.',
      ],
      'Your choices': [
        'Export your data or delete your account at any time, under Account.',
        'After deletion, only a random account number and the date remain, along with any open report by or about you until it’s closed.',
      ],
    },
  },
  credits: {
    title: 'Data credits',
    sections: {
      Places: [
        'Berlin’s areas: computed from Geoportal Berlin / Ortsteile von Berlin.',
        'Transit stops: VBB Verkehrsverbund Berlin-Brandenburg, CC BY 4.0, shortened and filtered.',
        'Cities: GeoNames, CC BY 4.0, filtered.',
        'Time zones: timezone-boundary-builder, © OpenStreetMap contributors, ODbL.',
      ],
      'Type and icons': [
        'Pretendard by Kil Hyung-jin, SIL Open Font License 1.1.',
        'Ionicons by Ionic, MIT License.',
      ],
    },
  },
};
