// The certified oidc-provider package, plus the two Schulconnex routes that its tokens unlock.
import Provider from 'oidc-provider';

const port = Number(process.env.PORT);

const provider = new Provider(`http://127.0.0.1:${port}`, {
  clients: [
    {
      client_id: process.env.DIRECTORY_CLIENT_ID,
      client_secret: process.env.DIRECTORY_CLIENT_SECRET,
      application_type: 'native',
      redirect_uris: [process.env.REDIRECT_URI],
      grant_types: ['authorization_code', 'client_credentials'],
    },
  ],
  scopes: ['openid', 'person-info'],
  pkce: { required: () => true },
  features: { clientCredentials: { enabled: true } },
});

function buildPersonRecord(pid) {
  return {
    pid,
    person: { name: { vorname: 'Natalie', familienname: 'von Musterfrau' } },
    personenkontexte: [
      { id: `${pid}-1`, rolle: 'LEHR', organisation: { id: 'heine', name: 'Heine-Gymnasium' } },
    ],
  };
}

provider.use(async (context, next) => {
  const bearerToken = context.get('Authorization').replace(/^Bearer /i, '');
  if (context.path === '/v1/person-info') {
    const token = await provider.AccessToken.find(bearerToken);
    context.assert(token?.scopes.has('person-info'), 401);
    context.body = buildPersonRecord(token.accountId);
  } else if (context.path === '/v1/personen-info') {
    context.assert(await provider.ClientCredentials.find(bearerToken), 401);
    context.body = [buildPersonRecord('natalie')];
  } else {
    await next();
  }
});

provider.listen(port, '127.0.0.1');
