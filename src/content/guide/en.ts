import type { GuideText } from './types';

export const en: GuideText = {
  articles: {
    keepRecord: {
      title: 'Keep a record',
      subtitle: 'Dates, times and how long it lasts',
      lead: '“It’s always noisy” is hard for anyone to act on. Managers look for a pattern over days or weeks, and a plain list of times shows them one.',
      points: [
        'Time each noise from start to end, and choose the kind of sound. If you miss one, add it manually while you still remember.',
        'Use the note for the effect on your life, such as “woke up and couldn’t get back to sleep”.',
        'Write what you heard. Leave out guesses about who made the sound, or why.',
        'If you forget to stop the timer, correct the end. One wrong entry casts doubt on the rest.',
      ],
      advice:
        'When Summary begins to show a pattern, tell management. Keep recording afterwards, so that you can show whether anything has changed.',
    },
    notifyManagement: {
      title: 'Notify management',
      subtitle: 'Ask for a building-wide notice',
      lead: 'A sound that seems to come from directly above can come from diagonally above, or even from below. So begin by asking for a notice to the whole building, without pointing to anyone.',
      points: [
        'Give the dates, times and durations. Leave out your neighbour’s name and unit number.',
        'Expect it to go in stages. The usual order is a posted notice, leaflets to every unit, a leaflet to one unit, and then direct contact.',
        'Follow up a phone call in writing, and keep the date and the name of the person you spoke to.',
        'Owners can also write to the board of the owners’ association (kanri kumiai). Tenants can write to the landlord.',
      ],
      advice:
        'Send the letter and keep recording. If the noise goes on, write again with the new figures and ask for the next stage.',
    },
    mediation: {
      title: 'Local office or mediation',
      subtitle: 'If the notices change nothing',
      lead: 'When management has tried and the noise continues, someone outside the building may be able to help. Mediation is a private discussion, and you do not need a lawyer.',
      points: [
        'Your city or ward has a pollution complaints desk (kōgai kujō sōdan madoguchi). Some do not intervene in household noise, so ask first.',
        'Several municipalities lend a sound meter free for about a week. This app does not measure loudness.',
        'Civil mediation (minji chōtei) takes place at the summary court. It usually takes two or three meetings within about three months.',
        'A request to stop a noise costs about ¥6,500 plus postage, and you need the other party’s name and address. Bar associations also offer mediation.',
      ],
      advice:
        'Create the noise record, a PDF of every event, and take it with copies of your letters. The other party may be shown it, so include your notes only if you are happy for them to be read.',
    },
    legalAdvice: {
      title: 'Get legal advice',
      subtitle: 'When nothing else has worked',
      lead: 'The legal question is whether the noise exceeds the tolerable limit (junin gendo). That is judged as a whole, and no single figure settles it.',
      points: [
        'Duration and time of day count. So do loudness, the harm caused, the surroundings, and how the other party responded.',
        'Japan’s environmental standard for residential areas is 55 dB by day and 45 dB at night. These are desirable levels, not legal limits on a neighbour.',
        'Houterasu, the Japan Legal Support Center, gives information and refers you to the right service.',
        'Whether a consultation is free depends on your income and assets.',
      ],
      advice:
        'Before you call, gather your noise record, your letters and any replies, and note how the noise affects your daily life.',
    },
    footsteps: {
      title: 'Footsteps',
      subtitle: 'Thuds and running',
      lead: 'Footsteps travel through the building itself, so their source is easy to mistake. It can be diagonally above you, or even below.',
      points: [
        'Phones record poorly below about 200 Hz, so an audio recording often misses the thud. A record of times still shows the pattern.',
        'Time a spell of footsteps as one event, from the first to the last.',
        'Note the room where you heard it and what it was like: steady walking, running or single heavy thuds.',
      ],
      advice:
        'Record for some days or weeks, then ask management for a general notice. Say “what sounds like footsteps”, not “the people upstairs”.',
    },
    bass: {
      title: 'Music/bass',
      subtitle: 'A low beat or hum',
      lead: 'Often only the beat reaches you, and you feel it as much as hear it. If a recording on your phone sounds silent, that does not mean you imagined it.',
      points: [
        'Phones record poorly below about 200 Hz, so they often miss bass. The times and durations are still worth having.',
        'Look for a pattern, such as the same evenings or the same hour. Summary shows how much falls between 22:00 and 06:00.',
        'Note what you notice, such as a vibrating floor, and what it kept you from doing.',
        'Several municipalities lend a sound meter free for about a week. Ask whether theirs suits low sounds.',
      ],
      advice:
        'Time each spell from start to end. When you write to management, describe the sound and the hours without guessing where it comes from.',
    },
    voices: {
      title: 'Voices',
      subtitle: 'Talking or shouting',
      lead: 'Late conversation and parties are noise, and follow the usual steps. Screams or sounds of violence are different: someone’s safety comes first.',
      points: [
        'Note the kind of sound, such as talking, laughter or shouting. There is no need to write down what was said.',
        'If anyone may be in danger now, call 110. They can bring in an interpreter.',
        'If a child may be in danger, call 189 for the child guidance centre. It is not a line for noise complaints.',
        'If you are uneasy but it is not urgent, the police give advice on #9110.',
      ],
      advice:
        'For everyday voices, record the times for some days or weeks and then tell management.',
    },
    pets: {
      title: 'Pets',
      subtitle: 'Barking and crying',
      lead: 'An animal may be noisy only while its owner is out, so the owner may not know. A record of the hours helps them as well as you.',
      points: [
        'Time each spell of barking as one event. Choose “Other”, and name the sound in the note.',
        'Check what your lease or the building’s rules say about pets.',
        'Depending on the municipality, the public health centre (hokenjo) or the animal welfare centre (dōbutsu aigo sentā) takes complaints about barking.',
      ],
      advice:
        'Start with management, and add a line about the barking to your letter. If nothing changes, ask your city or ward which office to contact.',
    },
    confronting: {
      title: 'Confronting your neighbour',
      subtitle: 'It can become personal',
      lead: 'When you have just been woken, going to their door feels like the quickest fix. It can turn a noise problem into a dispute with someone you still have to live beside.',
      points: [
        'You may have the wrong door. Sound can come from diagonally above, or even from below.',
        'You cannot know how they will react, especially late at night.',
        'Once they know who you are, management can no longer raise it without it being traced to you.',
      ],
      advice:
        'Let management make the first contact. If you feel threatened, call 110. For a worry that is not urgent, the police give advice on #9110.',
    },
    bangingBack: {
      title: 'Banging back',
      subtitle: 'It can count against you',
      lead: 'Hitting the ceiling or turning up your own music is an understandable urge. But it makes you a source of noise too.',
      points: [
        'Residents who retaliated have been ordered to pay damages themselves.',
        'Other neighbours hear it, and may report you.',
        'It invites more of the same, and weakens the calm record that you have built.',
      ],
      advice:
        'Start the timer, and move to a quieter room if you can. Every event that you record is something you can show management.',
    },
    doorNotes: {
      title: 'Notes on doors',
      subtitle: 'Even polite ones carry a risk',
      lead: 'A note seems gentler than a knock. To the person who finds it, an unsigned message on their door can feel like being watched.',
      points: [
        'Sticking paper on another person’s home can be an offence.',
        'Anyone who passes can read it, and you may have chosen the wrong door.',
        'Words written in anger can be kept and shown to others later.',
      ],
      advice:
        'Ask management to post a notice or send leaflets. The message reaches the same people, and it does not come from you.',
    },
    postingOnline: {
      title: 'Posting online',
      subtitle: 'A risk even if it is true',
      lead: 'It is natural to want someone to hear what you are living with. A public post rarely stops the noise, and it can put you in the wrong.',
      points: [
        'A post can be defamatory even when it is true.',
        'A unit number or a photo risks a privacy claim.',
        'A post can be copied before you delete it, and it may reveal where you live.',
      ],
      advice:
        'Put what happened in the event’s note, which stays on your phone. Show your record only to those who can act: management, your city or ward office or a legal adviser.',
    },
  },
  contacts: {
    legalSupport: {
      name: 'Houterasu (in Japanese)',
      detail: 'Usually weekdays 09:00–21:00 and Saturdays 09:00–17:00',
    },
    multilingualLegalSupport: {
      name: 'Houterasu multilingual line',
      detail: 'Usually weekdays 09:00–17:00',
    },
    policeAdvice: {
      name: 'Police advice line',
      detail:
        'Not for emergencies. Usually weekdays 08:30–17:15. Paste the number into your phone app.',
    },
    childGuidance: {
      name: 'Child guidance centre',
      detail: 'If a child may be in danger. Free, anonymous and open 24 hours.',
    },
  },
};
