import {createPush} from '../../services/push';

it('registers without a vendor', async () => {
    await expect(createPush().register()).resolves.toBeUndefined();
});

it('returns an unsubscribe function from onMessage', () => {
    expect(createPush().onMessage(jest.fn())).toBeInstanceOf(Function);
});
