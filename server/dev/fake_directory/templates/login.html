<!doctype html>
<html lang="de">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Test-Schulverzeichnis</title>
    <style>
      :root { color-scheme: light dark; font-family: system-ui, sans-serif; }
      main { max-width: 24rem; margin: 2rem auto; padding: 0 1rem; }
      form { display: grid; gap: 0.5rem; margin-bottom: 2rem; }
      button, input { padding: 0.75rem 1rem; border: 1px solid #8888; border-radius: 0.75rem; font: inherit; text-align: left; }
      small { display: block; opacity: 0.75; }
    </style>
  </head>
  <body>
    <main>
      <h1>Test-Schulverzeichnis</h1>
      <p>Nur für die Entwicklung. Wähle ein Konto:</p>
      <form method="post">
        {% for person in people %}
        <button name="login" value="{{ person.id }}">
          <strong>{{ person.name }}</strong>
          <small>{{ person.id }} · {{ person.affiliations[0].school.name }}</small>
        </button>
        {% endfor %}
      </form>
      <form method="post">
        <label for="login">Benutzername</label>
        <input id="login" name="login" required autocapitalize="none" autocomplete="off" />
        <small>
          Zum Beispiel tobias.brandt, student-8b-1 oder test-student-7f3a für ein neues Konto. Ein
          unbekannter Name gilt als falsche Zugangsdaten.
        </small>
        <button>Anmelden</button>
      </form>
    </main>
  </body>
</html>
