{# The preview alone, for the app's WebView. #}
{% extends "public_links/base.html" %}
{% block title %}{{ node.name }}{% endblock %}
{% block body %}{% include "public_links/preview.html" %}{% endblock %}
