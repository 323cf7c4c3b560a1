"""Formula results by IronCalc. The editor reads the two JSON files of this package too."""
