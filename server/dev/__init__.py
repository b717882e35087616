"""Development entry and stand-ins. The production package never imports this."""
