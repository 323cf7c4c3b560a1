{% extends "public_links/base.html" %}
{% block title %}{{ texts[state ~ "_title"] }}{% endblock %}
{% block content %}
<section class="card state">
  <span class="tile large" data-icon="{{ state }}"></span>
  <h1>{{ self.title() }}</h1>
  <p>{{ texts[state ~ "_message"].format(minutes=remaining_minutes) }}</p>
  {% if state == "password" %}
  <form method="post" action="{{ build_url('submit_password', request.view_args.get('node_id')) }}">
    <label for="password">{{ texts.password }}</label>
    <input
      id="password"
      name="password"
      type="password"
      autocomplete="off"
      required
      autofocus
      {% if remaining_attempts %}aria-invalid="true" aria-describedby="password-error"{% endif %}
    />
    {% if remaining_attempts %}
    <p id="password-error" role="alert">{{ texts.wrong_password.format(count=remaining_attempts) }}</p>
    {% endif %}
    <button class="button">{{ texts.open }}</button>
  </form>
  {% elif state == "missing" %}
  <a class="button" href="{{ build_url('show_node') }}">{{ texts.back_to_start }}</a>
  {% elif state != "unavailable" %}
  <a class="button" href="{{ request.path }}">{{ texts.retry }}</a>
  {% endif %}
</section>
{% endblock %}
