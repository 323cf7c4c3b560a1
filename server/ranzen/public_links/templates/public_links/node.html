{% extends "public_links/base.html" %}
{% block title %}{{ node.name }}{% endblock %}
{% block content %}
{% if ancestors %}
<nav class="breadcrumbs" aria-label="{{ texts.location }}">
  {% for ancestor in ancestors %}
  <a href="{{ build_url('show_node', ancestor.id) }}">{{ ancestor.name }}</a>
  {% endfor %}
</nav>
{% endif %}
<section class="summary">
  <span class="tile" data-icon="{{ get_icon_name(node) }}"></span>
  <div class="texts">
    <h1>{{ node.name }}</h1>
    <p>
      {% if node.is_file %}{{ format_byte_count(node.size_bytes) }} · {% endif %}
      {% if not can_download %}{{ texts.view_only }} · {% endif %}
      {{ texts.valid_until.format(date=format_date(expiry_date)) }}
    </p>
  </div>
  {% if can_download and (node.is_file or children) %}
  <a class="button" data-icon="download" href="{{ build_url('download_node', node.id) }}">
    {{ texts.download if node.is_file else texts.download_all }}
  </a>
  {% endif %}
</section>
{% if node.is_file %}
<section class="card">{% include "public_links/preview.html" %}</section>
{% else %}
{% include "public_links/children.html" %}
{% endif %}
{% endblock %}
