/** A sample team update for a synthetic voice to read: one list of sentences for each topic. */
export const THREE_TOPICS = [
  [
    'Hello everyone, I want to start with the new checkout page.',
    'The checkout page now shows the cart and the payment form together.',
    'Customers told us that the old payment form asked too many questions.',
    'We removed four fields, and the form remembers the card of each customer.',
    'A failed payment no longer empties the cart.',
    'More customers finish the checkout since we changed the page.',
    'The new checkout goes live for all customers on Monday.',
  ],
  [
    'Next, let me talk about the hiring plan.',
    'We are hiring two engineers and one designer this spring.',
    'Every candidate gets a short phone interview with our recruiter.',
    'Strong candidates then meet three engineers for a technical interview.',
    'The recruiter needs your interview notes within one day.',
    'If you know a good engineer or designer, please tell the recruiter.',
    'The hiring plan says that each candidate hears from us within a week.',
  ],
  [
    'Finally, here is the news about the office move.',
    'The new office is in the tall building beside the river.',
    'Please pack your desk into boxes before the movers arrive.',
    'The movers will carry the boxes and the desks to the new building.',
    'The building has a large kitchen and a garden on the roof.',
    'Your old office key will not open the doors of the new building.',
    'After the office move, you will find your boxes beside your desk.',
  ],
] as const;
