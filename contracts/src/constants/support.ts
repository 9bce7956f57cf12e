export const SUPPORT_TOPICS = [
  'delivery',
  'meal',
  'payment',
  'allergic_reaction',
  'other',
] as const;
export type SupportTopic = (typeof SUPPORT_TOPICS)[number];

/** `waiting`: the customer has written since an agent last replied or closed the thread. */
export const SUPPORT_STATUSES = ['waiting', 'answered', 'closed'] as const;
export type SupportStatus = (typeof SUPPORT_STATUSES)[number];

export const SUPPORT_ROLES = ['customer', 'agent'] as const;
export type SupportRole = (typeof SUPPORT_ROLES)[number];

export const SUPPORT_LIMITS = {
  textLength: 2000,
  /** Per customer. Urgent threads are counted separately, so other threads never block one. */
  waitingThreadCount: 5,
  /** A customer's messages in one thread since an agent's last. */
  unansweredMessageCount: 20,
  /** A thread of this length accepts no further customer message. */
  threadMessageCount: 200,
} as const;
