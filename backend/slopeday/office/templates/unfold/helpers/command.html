{# Replaces Unfold's command palette, whose search page has no route on this site. #}
