import {DataSource} from 'typeorm';
import {DAY_MS} from '../../core/access/index.js';
import {CLOCK, RECEIPTS, SETTINGS} from '../../server/common/index.js';
import {
  Entitlement,
  Subscription,
} from '../../server/entitlement/entitlement.entities.js';
import {seedHistory} from '../seeds/history.js';
import {seedPartners} from '../seeds/partners.js';
import {signInLearner} from './learners.js';

const endTrialIn = (app, {user}, days) =>
  app.get(DataSource).manager.update(Entitlement, user.id, {
    trialEndsAt: new Date(app.get(CLOCK).now().getTime() + days * DAY_MS),
  });

const unpaid = daysLeft => async (app, options) => {
  const learner = await signInLearner(app, options);
  const {id: userId, phone, email} = learner.user;
  app.get(RECEIPTS).refund(phone ?? email);
  await app.get(DataSource).manager.delete(Subscription, {userId});
  await endTrialIn(app, learner, daysLeft);
  return learner;
};

const subscriber = async (app, options) => {
  const learner = await signInLearner(app, {level: 'intermediate', ...options});
  const {phone, email} = learner.user;
  await endTrialIn(app, learner, -30);
  const {receipt} = app.get(RECEIPTS).purchase(phone ?? email, 'annual');
  await learner.post('/me/receipts', {receipt});
  if (learner.isNew) {
    const context = {
      app,
      learner,
      clock: app.get(CLOCK),
      settings: app.get(SETTINGS),
      signIn: other => signInLearner(app, other),
    };
    await seedHistory(context);
    await seedPartners(context);
  }
  return learner;
};

/** Each use puts the account back in the state that its name says. */
export const TEST_LOGINS = {
  new: (app, options) => signInLearner(app, {onboarded: false, ...options}),
  trial: (app, options) =>
    unpaid(1.5)(app, {email: 'trial@example.com', ...options}),
  expired: (app, options) =>
    unpaid(-0.5)(app, {email: 'expired@example.com', ...options}),
  subscriber: (app, options) =>
    subscriber(app, {email: 'subscriber@example.com', ...options}),
};
