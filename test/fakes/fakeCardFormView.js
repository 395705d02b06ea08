import { useEffect } from 'react';
import { Pressable, View } from 'react-native';

import { TEST_CARD } from '../../dev/fakeBackend/paymentProfile';

/** The gateway's form, which behaves as `backend.state.cardFormOutcome` says. */
export function createFakeCardFormView({ state }) {
  return function FakeCardFormView({ label, formUrl, onLoad, onReturn, onError }) {
    useEffect(() => {
      if (state.cardFormOutcome === 'loadError') onError();
      else if (state.cardFormOutcome !== 'loadTimeout') onLoad();
    }, [onLoad, onError]);

    function submitForm() {
      const vaultSession = state.vaultSessions.find((session) => session.formUrl === formUrl);
      if (state.cardFormOutcome === 'confirm') vaultSession.card = TEST_CARD;
      onReturn();
    }

    return (
      <View aria-label={label}>
        <Pressable role="button" aria-label="Save card" onPress={submitForm} />
      </View>
    );
  };
}
