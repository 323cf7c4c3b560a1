<!doctype html>
<html lang="{{ language }}"{% if theme %} data-theme="{{ theme }}"{% endif %}>
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1, maximum-scale=1, interactive-widget=resizes-content">
    <title>{{ config.file_name }}</title>
    <link rel="icon" href="data:,">
    <link rel="preload" as="fetch" crossorigin href="{{ url_for('editing.get_document_state', token=config.token) }}">
    {% for url in assets.stylesheet_urls %}
    <link rel="stylesheet" href="{{ url }}">
    {% endfor %}
    {% for url in assets.module_urls %}
    <link rel="modulepreload" href="{{ url }}">
    {% endfor %}
    <script type="module" src="{{ assets.script_url }}"></script>
    {% for url in assets.font_urls %}
    <link rel="preload" as="font" type="font/woff2" crossorigin href="{{ url }}">
    {% endfor %}
  </head>
  <body>
    <div id="root" data-config="{{ config.model_dump_json() }}"></div>
  </body>
</html>
