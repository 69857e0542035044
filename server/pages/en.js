export const en = {
  support: 'For help, or a question about your data, write to',
  terms: {
    title: 'Terms of use',
    sections: [
      [
        'What Dallal is',
        'Dallal is a place where sellers run live auctions and buyers bid. Dallal does not own, inspect or deliver the goods, and takes no payments. Each sale is between its buyer and its seller, who arrange payment and collection themselves.',
      ],
      [
        'Your account',
        'You must be old enough to make a contract where you live. Give a name and a phone number that are yours, and keep your sign-in codes to yourself. Phone numbers in profiles are not verified.',
      ],
      [
        'Bidding',
        'A bid, including one placed for you under a secret maximum, is your promise to buy at that price. The server judges bids in the order they reach it, and its record decides the winner. A seller may mute a bidder, or void their bids on the open lot in view of the room. Inspect the goods before you pay.',
      ],
      [
        'Selling',
        'Sell only what is yours to sell and lawful where you and your buyer are. Describe it truthfully, do not bid on it through another account, and honour a winning bid that meets your reserve.',
      ],
      [
        'Conduct',
        'No fraud, counterfeits, harassment, hate, obscenity or spam. Use the contact details that you receive only to settle that sale.',
      ],
      [
        'Reports and suspension',
        'You can report or block anyone. An operator reads reports, and may remove a message, stop a show or suspend an account. A suspended user is told why, and signing up again does not lift the suspension.',
      ],
    ],
  },
  privacy: {
    title: 'Privacy notice',
    sections: [
      [
        'What we store',
        'The e-mail address or phone number that you sign in with. Your profile: name, phone number, optional contact e-mail, language, currency and alert choices.\n\nYour shows, items and photos; bids, secret maximums, budgets, wins and offers; chat messages, ratings and reports; follows, reminders, starred lots, blocks and muted words.\n\nReports about you, with a copy of what was reported, and what sellers and operators did about you. Which show you are watching, while you watch it. A token for each device that receives alerts, and the alerts that are waiting for it.',
      ],
      [
        'What other users see',
        'Your name, your shows and their photos, your chat messages, the ratings you give and receive, how many people follow you, and that you lead a lot, have won it or have had your bids on it voided.\n\nA seller also sees your bids in their show and how many purchases you have completed. An operator sees the reports that you make and those about you. Anyone with the link to a show can see its cover, title, time and seller. Location and other metadata are removed from photos.',
      ],
      [
        'Who sees your phone number',
        'Only the other side of a sale: the seller of a lot that you win, or the winner of a lot that you sell. They see your contact e-mail too, if you gave one. A seller can export the results of their show, with these details.',
      ],
      [
        'What no other user sees',
        'What you sign in with, unless you also put it in your profile. The amounts of your reserves, secret maximums and budgets, though a lot’s price can reveal one when the bidding reaches it.',
      ],
      [
        'Codes, sessions and logs',
        'Sign-in codes and session tokens are stored only as hashes. A session ends after {{limits.sessionIdleDays}} days without use. To limit abuse, keyed hashes of your network address and of what you sign in with are counted for up to two hours after you ask for a code. The server logs which kind of request it answered, without its content or your network address. The app has no advertising or tracking, and talks only to this server. What you sign in with is passed to the service that delivers your code.',
      ],
      ['Deleting your account', '$t(deletion.effects)'],
    ],
  },
  deletion: {
    title: 'Delete your account',
    effects:
      'Deleting your account, in Settings or on this site, erases your name, phone numbers, e-mail addresses, devices, follows, reminders, starred lots, blocks, muted words, drafts, secret maximums, budgets, chat messages, rating comments and every photo that no sale needs.\n\nYour bids on open lots are voided, your live show ends and your future shows are cancelled.\n\nPast shows, bids, wins, rating stars, the reports by and about you and what operators did about them stay, under “Deleted user”. If the account is suspended, a keyed hash of what you sign in with is kept with the reason, so that the suspension holds. If a report about it is open, that hash is kept until an operator decides.\n\nThis cannot be undone.',
    identifier: 'The e-mail address or phone number that you sign in with',
    send: 'Send me a code',
    sent: 'We sent a code to',
    code: 'Code',
    confirm: 'Delete my account for good',
    again: 'Ask for a new code',
    done: 'Done. No account is left under this address or number.',
    problems: {
      identifier:
        'Enter one e-mail address, or a phone number with its country code.',
      code: 'The code has {{limits.codeDigits}} digits.',
      phone_sign_in_off: 'Enter the e-mail address that you sign in with.',
      code_wrong: 'That code is wrong or has expired.',
      code_locked: 'Too many wrong tries. Ask for a new code.',
      code_too_soon:
        'We have just sent you a code. Wait a moment before asking for another.',
      hourly_limit: 'Too many attempts. Try again in an hour.',
      other: 'That did not work. Try again in a moment.',
    },
  },
};
