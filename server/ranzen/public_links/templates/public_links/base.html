<!doctype html>
<html lang="{{ language }}" data-theme="{{ request.args.get('theme', '') }}">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>{% block title %}{% endblock %} – Ranzen</title>
    {% if copy_state == "pending" %}
    {# A WebView sends its header only with the first request, so the address carries the token. #}
    {% set url = url_for(request.endpoint, accessToken=access_token or none, language=language, theme=request.args.get("theme"), **request.view_args) %}
    <meta http-equiv="refresh" content="5; url={{ url }}" />
    {% endif %}
    <link rel="icon" href="data:," />
    {% for url in assets.stylesheet_urls %}
    <link rel="stylesheet" href="{{ url }}" />
    {% endfor %}
    <script type="module" src="{{ assets.script_url }}"></script>
  </head>
  <body>
    {% block body %}
    <header class="bar">
      <span class="brand"><span class="logo"></span>Ranzen</span>
      {% if node or state == "password" %}
      <a class="button secondary" href="ranzen://public/{{ request.view_args.token }}">{{ texts.open_in_app }}</a>
      {% endif %}
    </header>
    <main>{% block content %}{% endblock %}</main>
    <footer>
      {% if settings.privacy_url %}<a href="{{ settings.privacy_url }}">{{ texts.privacy }}</a>{% endif %}
      {% if settings.legal_url %}<a href="{{ settings.legal_url }}">{{ texts.legal }}</a>{% endif %}
    </footer>
    {% endblock %}
  </body>
</html>
