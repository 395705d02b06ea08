package geo

// GetWalkRadiusMeters returns the straight-line distance of a walk that EstimateWalk puts at walkMeters.
func GetWalkRadiusMeters(walkMeters float64) float64 {
	return walkMeters / walkDetourFactor
}
